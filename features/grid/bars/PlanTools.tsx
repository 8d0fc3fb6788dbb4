import { IconButton } from '@/components/IconButton';
import { addPostedPhotos } from '@/features/import/addPhotos';

import type { Mode } from '../mode';

interface ColourProps {
  showsColours: boolean;
  onColours: (showsColours: boolean) => void;
}

export function ColourToggle({ showsColours, onColours }: ColourProps) {
  return (
    <IconButton
      role="switch"
      aria-checked={showsColours}
      icon={showsColours ? 'color-palette' : 'color-palette-outline'}
      color={showsColours ? 'accent' : 'secondary'}
      label="Colour view"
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
      <IconButton
        icon="albums-outline"
        color="secondary"
        label="Add posted photos"
        testID="add-posted"
        onPress={addPostedPhotos}
      />
      <ColourToggle {...colours} />
      <IconButton
        icon="color-wand-outline"
        color="secondary"
        label="Try a layout"
        testID="try-layout"
        disabled={!canLayOut}
        onPress={() => onMode({ name: 'layout' })}
      />
      <IconButton
        icon="checkmark-circle-outline"
        color="secondary"
        label="Select posts"
        testID="select-posts"
        onPress={() => onMode({ name: 'select', ids: new Set() })}
      />
    </>
  );
}
