import { capitalize } from 'es-toolkit';

import { Chip, ChipChoice } from '@/components/Chip';
import { ControlRow } from '@/components/Controls';
import { FieldError } from '@/components/Field';
import { SideScroller } from '@/components/SideScroller';
import { SliderField } from '@/components/SliderField';
import { notify } from '@/components/Toast';
import { type TextLayer, type TextStyle, textStyleSchema } from '@/lib/canvas/composition';
import { textLayersOf } from '@/lib/canvas/layers';
import { anchoredByAlignment, textSizesIn } from '@/lib/canvas/pose';
import { nameOfText, textProblem } from '@/lib/canvas/text';
import { withTextOnEveryPart } from '@/lib/plan/draft';
import { FACES } from '@/lib/render/faces';

import { addText } from '../adding';
import { ColorSetting } from '../controls/ColorSetting';
import { LayerActions } from '../controls/LayerActions';
import { control, field } from '../editable';
import { useEditing } from '../editing';
import { useFace } from '../useFace';

const ALIGNMENTS = [
  { value: 'left', label: 'Left' },
  { value: 'center', label: 'Centre' },
  { value: 'right', label: 'Right' },
] as const;

export function TextPanel() {
  const editing = useEditing();
  const { editor, part, composition, layer } = editing;
  return (
    <>
      <SideScroller label="Texts">
        <Chip label="Add text" icon="add" testID="add-text" onPress={() => addText(editing)} />
        {textLayersOf(composition).map((text) => (
          <Chip
            key={text.id}
            label={nameOfText(text)}
            chosen={text === layer}
            onPress={() => editor.select({ key: part.key, layerId: text.id })}
          />
        ))}
      </SideScroller>
      {layer?.kind === 'text' && <TextControls key={layer.id} layer={layer} />}
    </>
  );
}

function TextControls({ layer }: { layer: TextLayer }) {
  const { post, part, composition, editableLayer, blockOf } = useEditing();
  const text = editableLayer(layer);
  const align = control(
    text,
    layer.align,
    (value) => (own) => anchoredByAlignment({ ...own, align: value }, blockOf(part.key, layer.id)),
  );
  const color = control(text, layer.color, (value) => (own) => ({
    ...own,
    color: value,
    isAutoColor: undefined,
  }));

  function copyToAll() {
    post.change((draft) => withTextOnEveryPart(draft, part, layer));
    notify('Every slide has its own copy of this text.');
  }

  return (
    <>
      {layer.text !== '' && <FieldError message={textProblem(layer.text)} />}
      <SideScroller label="Font" role="radiogroup">
        {textStyleSchema.shape.font.options.map((font) => (
          <FontChip key={font} font={font} {...field(text, 'font')} />
        ))}
      </SideScroller>
      <ControlRow>
        <Chip
          label="Bold"
          testID="text-bold"
          chosen={layer.bold}
          onPress={() => field(text, 'bold').onChange(!layer.bold)}
        />
        <ChipChoice label="Alignment" options={ALIGNMENTS} {...align} />
      </ControlRow>
      <SliderField
        label="Size"
        unit="pt"
        range={textSizesIn(composition)}
        testID="text-size"
        {...field(text, 'sizePt')}
      />
      <ColorSetting label="Text colour" testID="text-color" {...color} />
      <LayerActions layer={layer} />
      {post.value.parts.length > 1 && !textProblem(layer.text) && (
        <Chip label="Copy to every slide" icon="albums-outline" onPress={copyToAll} />
      )}
    </>
  );
}

type Font = TextStyle['font'];

function FontChip(props: { font: Font; value: Font; onChange: (font: Font) => void }) {
  const { font, value, onChange } = props;
  return (
    <Chip
      role="radio"
      label={capitalize(font)}
      fontFamily={useFace(FACES[font].regular)}
      chosen={font === value}
      onPress={() => onChange(font)}
    />
  );
}
