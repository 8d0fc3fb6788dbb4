import { Chip } from '@/components/Chip';
import { ControlRow } from '@/components/Controls';
import { SideScroller } from '@/components/SideScroller';
import { SliderField } from '@/components/SliderField';
import { bestGrid } from '@/lib/canvas/bestGrid';
import { withLayout } from '@/lib/canvas/edits';
import { photosOf } from '@/lib/canvas/layers';
import { LAYOUTS } from '@/lib/canvas/layouts';
import { DIVIDER_SHARES, withDividerAt } from '@/lib/canvas/layouts/uneven';
import { dividersOf } from '@/lib/canvas/placement';

import { fillCells } from '../adding';
import { LayoutChoice } from '../controls/LayoutChoice';
import { RatioChoice } from '../controls/RatioChoice';
import { percent } from '../editable';
import { useEditing } from '../editing';
import { TileGuideSwitch } from '../stage/TileGuide';
import { useKeptInView } from '../useKeptInView';

export function LayoutPanel() {
  const { editor, part, picture, composition, family, cells } = useEditing();
  const { scroller, onLayoutOf } = useKeptInView(family);
  const empty = cells.filter(({ photo }) => !photo);
  const best = bestGrid(composition);
  const dividers = dividersOf(composition);
  const hasBetter =
    family === 'grid' && best !== composition.layout && photosOf(composition).length > 1;
  const families = [
    { label: 'One photo', own: 'photo', layout: 'single' },
    { label: 'Grid post', own: 'grid', layout: best },
    { label: 'Panorama', own: 'slice', layout: 'slice' },
    { label: 'Seamless', own: 'free', layout: 'free' },
  ];
  return (
    <>
      {family === 'grid' && <LayoutChoice />}
      {family === 'grid' && (
        <ControlRow>
          <Chip
            icon="images-outline"
            label={empty.length > 0 ? 'Fill cells' : 'Replace all'}
            testID="fill-cells"
            onPress={() => fillCells(editor, part, empty.length > 0 ? empty : cells)}
          />
          <RatioChoice />
        </ControlRow>
      )}
      {hasBetter && (
        <Chip
          icon="sparkles-outline"
          label={`Crops least: ${LAYOUTS.get(best)?.label}`}
          testID="suggested-layout"
          onPress={() => picture.change((all) => withLayout(all, best))}
        />
      )}
      <SideScroller label="Kind of layout" role="radiogroup" {...scroller}>
        {families.map(({ label, own, layout }) => (
          <Chip
            key={own}
            role="radio"
            label={label}
            chosen={own === family}
            onLayout={onLayoutOf(own)}
            onPress={() => own !== family && picture.change((all) => withLayout(all, layout))}
          />
        ))}
      </SideScroller>
      {dividers.map(({ share }, index) => (
        <SliderField
          key={`${composition.layout} ${index}`}
          label={`Divider ${index + 1}`}
          {...percent(
            picture,
            share,
            (value) => (all) => withDividerAt(all, dividers, index, value),
          )}
          range={{ min: 100 * DIVIDER_SHARES.min, max: 100 * DIVIDER_SHARES.max }}
        />
      ))}
      <TileGuideSwitch />
    </>
  );
}
