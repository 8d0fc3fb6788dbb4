import { ChipChoice } from '@/components/Chip';
import { SliderField } from '@/components/SliderField';
import { type PhotoLayer, type ShapeLayer, WHITE } from '@/lib/canvas/composition';

import { ColorSetting } from '../controls/ColorSetting';
import { control, field, inside, percent, pixels } from '../editable';
import { useEditing } from '../editing';

const EDGE_PX = { min: 0, max: 80 };
const CORNER_PX = { min: 0, max: 200 };
const FIRST_CORNER_PX = 48;

const MASKS = [
  { value: 'square', label: 'Square' },
  { value: 'rounded', label: 'Rounded' },
  { value: 'circle', label: 'Circle' },
  { value: 'arch', label: 'Arch' },
] as const;

export function StylePanel() {
  const { layer, editableLayer } = useEditing();
  if (!layer) return null;
  const opacity = percent(editableLayer(layer), layer.opacity ?? 1, (value) => (own) => ({
    ...own,
    opacity: value < 1 ? value : undefined,
  }));
  return (
    <>
      {layer.kind === 'photo' && <PhotoStyle key={layer.id} layer={layer} />}
      {layer.kind === 'shape' && <ShapeStyle key={layer.id} layer={layer} />}
      <SliderField label="Opacity" testID="layer-opacity" {...opacity} />
    </>
  );
}

function Corners({ layer }: { layer: PhotoLayer | ShapeLayer }) {
  const radius = pixels(useEditing().editableLayer(layer), 'radius', CORNER_PX);
  return <SliderField label="Corners" {...radius} />;
}

function PhotoStyle({ layer }: { layer: PhotoLayer }) {
  const photo = useEditing().editableLayer(layer);
  const { border = { width: 0, color: WHITE } } = layer;
  const shape = layer.mask ?? (layer.radius ? 'rounded' : 'square');
  const mask = control(photo, shape as (typeof MASKS)[number]['value'], (value) => (own) => ({
    ...own,
    mask: value === 'circle' || value === 'arch' ? value : undefined,
    radius: value === 'rounded' ? FIRST_CORNER_PX : undefined,
  }));
  const width = control(photo, Math.round(border.width), (value) => (own) => ({
    ...own,
    border: value > 0 ? { ...border, width: value } : undefined,
  }));
  const color = field(inside(photo, 'border', border), 'color');
  return (
    <>
      <ChipChoice label="Shape" options={MASKS} {...mask} />
      {shape === 'rounded' && <Corners layer={layer} />}
      <SliderField label="Border" unit="px" range={EDGE_PX} testID="layer-border" {...width} />
      {layer.border && <ColorSetting label="Border colour" {...color} />}
      <SliderField
        label="Shadow"
        testID="layer-shadow"
        {...percent(photo, layer.shadow ?? 0, (value) => (own) => ({
          ...own,
          shadow: value || undefined,
        }))}
      />
    </>
  );
}

function ShapeStyle({ layer }: { layer: ShapeLayer }) {
  return (
    <>
      <ColorSetting
        label="Colour"
        testID="shape-color"
        {...field(useEditing().editableLayer(layer), 'color')}
      />
      {layer.shape === 'rectangle' && <Corners layer={layer} />}
    </>
  );
}
