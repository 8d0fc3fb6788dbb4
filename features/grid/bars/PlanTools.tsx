import { addPostedPhotos } from '@/features/import/addPhotos';

import type { Mode } from '../mode';
import { HeaderTool } from './Tool';

interface ColourProps {
  showsColours: boolean;
  onColours: (showsColours: boolean) => void;
}

export function ColourToggle({ showsColours, onColours }: ColourProps) {
  return (
    <HeaderTool
      role="switch"
      aria-checked={showsColours}
      icon={showsColours ? 'color-palette' : 'color-palette-outline'}
      color={showsColours ? 'accent' : 'secondary'}
      label="Colour"
      aria-label="Colour view"
      testID="colour-view"
      onPress={() => onColours(!showsColours)}
    />
  );
}

interface Props extends ColourProps {
  canLayOut: boolean;
  onMode: (mode: Mode) => void;
}

export function PlanTools({ canLayOut, onMode, ...colours }: Props) {
  return (
    <>
      <HeaderTool
        icon="duplicate-outline"
        label="Posted"
        aria-label="Add posted photos"
        testID="add-posted"
        onPress={addPostedPhotos}
      />
      <ColourToggle {...colours} />
      <HeaderTool
        icon="color-wand-outline"
        label="Layout"
        aria-label="Try a layout"
        testID="try-layout"
        disabled={!canLayOut}
        onPress={() => onMode({ name: 'layout' })}
      />
      <HeaderTool
        icon="checkmark-circle-outline"
        label="Select"
        aria-label="Select posts"
        testID="select-posts"
        onPress={() => onMode({ name: 'select', ids: new Set() })}
      />
    </>
  );
}
