import { ChipChoice } from '@/components/Chip';
import type { Composition } from '@/lib/canvas/composition';
import { withFit } from '@/lib/canvas/edits';

import type { Editable } from '../editable';
import { useEditing } from '../editing';

const FITS = [
  { value: 'fit', label: 'Fit' },
  { value: 'fill', label: 'Fill' },
] as const;

/** For the selected photo, or for every photo of `pictures`. */
export function FitChoice({ pictures }: { pictures?: Editable<Composition> }) {
  const { cell, picture } = useEditing();
  if (!cell?.photo) return null;
  return (
    <ChipChoice
      label="Photo"
      options={FITS}
      value={cell.photo.crop.fit}
      onChange={(fit) =>
        pictures ? pictures.change(withFit(fit)) : picture.change(withFit(fit, cell.layer.id))
      }
    />
  );
}
