import { ChipChoice } from '@/components/Chip';
import type { Ratio } from '@/lib/canvas/composition';
import { croppedTo } from '@/lib/canvas/edits';
import { canFollowPhoto } from '@/lib/canvas/placement';
import { POST_RATIOS } from '@/lib/canvas/slideSize';
import { inEveryPart } from '@/lib/plan/draft';

import { useEditing } from '../editing';

/** The shape of every slide. A banner and a reel cover have theirs from Instagram. */
export function RatioChoice() {
  const { post, composition, family } = useEditing();
  if (family === 'banner' || composition.ratio === '9:16') return null;
  const canFollow = post.value.parts.length === 1 && canFollowPhoto(composition);
  const ratios: Ratio[] = canFollow ? ['original', ...POST_RATIOS] : [...POST_RATIOS];
  return (
    <ChipChoice
      label="Ratio"
      options={ratios.map((value) => ({
        value,
        label: value === 'original' ? 'Original' : value,
        testID: `ratio-${value}`,
      }))}
      value={ratios.includes(composition.ratio) ? composition.ratio : '4:5'}
      onChange={(ratio) => post.change(inEveryPart((each) => croppedTo(each, ratio)))}
    />
  );
}
