export const MAX_KEYWORDS = 5;
const MAX_KEYWORD_LENGTH = 40;

/** Commas and semicolons of any script (but not the comma of "1,000"), lines, bars and bullets. */
const SEPARATOR = /,(?!\d{3}(?!\w))|[，、､،;；؛。\n\r\t|•·]|\s[/+]\s/u;
const HASHTAG = /[#＃]([\p{L}\p{M}\p{N}_\u200c]+)/gu;
/** Joiners stay, since Persian words and emoji are spelled with them. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;
const WRAPPING = /^(?:[\s,"'“”‘«»「#＃*–-]|and\s|&\s)+|[\s"'“”’«»」.!?…]+$/giu;

const wordsOfTag = (tag: string) =>
  tag.replace(/_/g, ' ').replace(/(\p{Ll}{2})(\p{Lu}\p{Ll})/gu, '$1 $2');

/** Reads keywords as they are typed or pasted. A space alone doesn't part them: "golden hour". */
export function readKeywords(typed: string): { keywords: string[]; problem?: string } {
  const phrases = typed
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(HASHTAG, (_, tag: string) => `\n${wordsOfTag(tag)}\n`)
    .split(SEPARATOR)
    .map((phrase) => phrase.replace(/[\s\p{Cc}]+/gu, ' ').replace(WRAPPING, ''))
    .filter(Boolean);
  const folded = phrases.map((phrase) => phrase.toLowerCase());
  const keywords = phrases.filter((phrase, at) => folded.indexOf(phrase.toLowerCase()) === at);

  if (keywords.length > MAX_KEYWORDS) {
    return { keywords, problem: `Use up to ${MAX_KEYWORDS} keywords. This is ${keywords.length}.` };
  }
  if (keywords.some((keyword) => [...keyword].length > MAX_KEYWORD_LENGTH)) {
    const problem = `A keyword has at most ${MAX_KEYWORD_LENGTH} characters. Put commas between them.`;
    return { keywords, problem };
  }
  return { keywords };
}
