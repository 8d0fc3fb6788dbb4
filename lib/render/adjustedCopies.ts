// A preview's small copies, in the colours of their marks.
import type { SkImage } from '@shopify/react-native-skia';

import type { PhotoMark } from '@/lib/canvas/scene';
import { gradeOf } from '@/lib/photo/grading/grade';

import { frameCache, type Wish } from './frameCache';
import { gradedImage } from './gradedImage';
import { previewCopies } from './previewCopies';

interface Adjusted {
  image: SkImage;
  source: SkImage;
  adjust: string;
  dispose(): void;
}

export function adjustedCopies(onLoad: () => void) {
  const plain = previewCopies(onLoad);
  const cache = frameCache<Adjusted>(onLoad);
  const keys = new Map<PhotoMark, string>();

  /** A key outlasts a slider's move, so the last colours show until the next are ready. */
  function wishesFor(marks: PhotoMark[]) {
    const variants = new Map<SkImage, string[]>();
    keys.clear();
    return marks.flatMap((mark): Wish<Adjusted>[] => {
      const source = plain.get(mark);
      const { adjust: wanted, file, isBlurred = false } = mark;
      if (!source || !wanted) return [];
      const adjust = JSON.stringify(wanted);
      const known = [...(variants.get(source) ?? []), adjust];
      const key = `${file.sha256} ${isBlurred} ${known.indexOf(adjust)}`;
      variants.set(source, known);
      keys.set(mark, key);
      const load = async () => {
        const image = await gradedImage(source, gradeOf(wanted));
        return { image, source, adjust, dispose: () => image.dispose() };
      };
      return [{ key, load, willDo: (held) => held.source === source && held.adjust === adjust }];
    });
  }

  return {
    prepare(marks: PhotoMark[], inView: PhotoMark[], zoom: number) {
      const isLoaded = plain.prepare(marks, inView, zoom);
      const wishes = wishesFor(marks);
      const keysInView = new Set(inView.map((mark) => keys.get(mark)));
      cache.keepOnly(wishes);
      const isAdjusted = cache.load(wishes.filter(({ key }) => keysInView.has(key)));
      if (isAdjusted) cache.load(wishes, 1);
      return isLoaded && isAdjusted;
    },
    get: (mark: PhotoMark) => cache.get(keys.get(mark) ?? '')?.image ?? plain.get(mark),
    forgetFailures() {
      plain.forgetFailures();
      cache.forgetFailures();
    },
    dropAll() {
      plain.dropAll();
      cache.keepOnly([]);
    },
  };
}
