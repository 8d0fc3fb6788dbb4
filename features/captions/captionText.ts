import { countOf } from '@/components/wording';
import { MAX_CAPTION_LENGTH, MAX_HASHTAGS } from '@/constants/instagram';

/** Not the "#" of a link's fragment, nor of "#1": a hashtag needs a letter or an emoji. */
const LINK = /(?:https?:\/\/|\bwww\.|\.[a-z]{2,}\/)\S+/gi;
const HASHTAG =
  /[#＃][\p{N}\p{Cf}_]*(?:[\p{L}\p{Extended_Pictographic}\p{Regional_Indicator}]|\d\uFE0F?\u20E3)/gu;

/** What to tell the writer about a caption. It is never cut, whatever its length. */
export function reviewCaption(caption: string) {
  const length = [...caption].length;
  const excess = length - MAX_CAPTION_LENGTH;
  const hashtags = caption.replace(LINK, '').match(HASHTAG)?.length ?? 0;
  return {
    count: `${length.toLocaleString('en')} / ${MAX_CAPTION_LENGTH.toLocaleString('en')}`,
    problem:
      excess > 0
        ? `This is ${countOf(excess, 'character')} too long to post. All of it is kept here, for you to shorten.`
        : undefined,
    hint:
      hashtags > MAX_HASHTAGS
        ? `${hashtags} hashtags. Instagram allows ${MAX_HASHTAGS} in a post.`
        : undefined,
  };
}

/** Adds words on a line of its own, after everything that is already written. */
export const withLine = (caption: string, line: string) =>
  caption === '' || caption.endsWith('\n') ? caption + line : `${caption}\n${line}`;
