import { IconButton } from '@/components/IconButton';
import type { PlacedPhoto } from '@/lib/canvas/composition';

import type { Edit } from './draft';
import { flipped, refitted, turned } from './photoEdits';

interface Props {
  photo: PlacedPhoto;
  onChange: (edit: Edit<PlacedPhoto>) => void;
  /** Whether the whole photo may be shown on the background. */
  canFit?: boolean;
}

export function PhotoTools({ photo, onChange, canFit }: Props) {
  const isWhole = photo.fit === 'fit';
  return (
    <>
      <IconButton icon="refresh-outline" label="Rotate" onPress={() => onChange(turned)} />
      <IconButton icon="swap-horizontal-outline" label="Flip" onPress={() => onChange(flipped)} />
      {canFit && (
        <IconButton
          icon={isWhole ? 'expand-outline' : 'contract-outline'}
          label={isWhole ? 'Fill the space' : 'Show whole photo'}
          onPress={() => onChange(refitted(isWhole ? 'fill' : 'fit'))}
        />
      )}
    </>
  );
}
