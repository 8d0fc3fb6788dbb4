import { Chip } from '@/components/Chip';
import { ControlRow } from '@/components/Controls';
import { SideScroller } from '@/components/SideScroller';
import { withLayout } from '@/lib/canvas/edits';
import { gridFor } from '@/lib/canvas/layouts/gridFor';

import { fillCells } from '../adding';
import { LayoutChoice } from '../controls/LayoutChoice';
import { RatioChoice } from '../controls/RatioChoice';
import { useEditing } from '../editing';
import { TileGuideSwitch } from '../stage/TileGuide';

export function LayoutPanel() {
  const { editor, part, picture, composition, family, cells } = useEditing();
  const empty = cells.filter(({ photo }) => !photo);
  const families = [
    { label: 'One photo', own: 'photo', layout: 'single' },
    { label: 'Grid post', own: 'grid', layout: gridFor(composition) },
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
      <SideScroller label="Kind of layout" role="radiogroup">
        {families.map(({ label, own, layout }) => (
          <Chip
            key={own}
            role="radio"
            label={label}
            chosen={own === family}
            onPress={() => own !== family && picture.change((all) => withLayout(all, layout))}
          />
        ))}
      </SideScroller>
      <TileGuideSwitch />
    </>
  );
}
