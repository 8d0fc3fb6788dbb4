import { withArticle } from './articles';
import { casual } from './bank/casual';
import { minimal } from './bank/minimal';
import { playful } from './bank/playful';
import type { Template } from './bank/template';

export const BANK = { casual, minimal, playful };
type Tone = keyof typeof BANK;

const IDEAS_AT_ONCE = 5;
const SLOT = /\{(.+)\}|\[(.+)\]/;

interface Wishes {
  tone: Tone;
  keywords: readonly string[];
  hasEmoji: boolean;
}

function listOf(keywords: readonly string[]) {
  // "Black and white and rain" would hide where one keyword ends.
  if (keywords.length < 2 || keywords.some((keyword) => / (and|&) /i.test(keyword))) {
    return keywords.join(', ');
  }
  return `${keywords.slice(0, -1).join(', ')} and ${keywords.at(-1)}`;
}

/** A word with a capital of its own, such as "iPhone", stays as it was typed. */
const capitalised = (words: string) =>
  /^\S*\p{Lu}/u.test(words) ? words : words.replace(/^./u, (first) => first.toUpperCase());

/** `turn` picks the keyword for a template that takes only one. */
export function fillTemplate(
  [text, emoji]: Template,
  { keywords, hasEmoji }: Omit<Wishes, 'tone'>,
  turn: number,
) {
  const caption = text.replace(SLOT, (_, one?: string, all?: string, at = 0) => {
    const before = text.slice(0, at);
    // After a word, as in "my beach diary", the template has settled the article.
    const phrases = /\w $/.test(before) ? keywords : keywords.map(withArticle);
    const words = one ? phrases[turn % phrases.length] : listOf(phrases);
    if (!words) return one ?? all ?? '';
    return /(^|[.?!] )$/.test(before) ? capitalised(words) : words;
  });
  return hasEmoji ? `${caption} ${emoji}` : caption;
}

/** Returns a writer of ideas that goes through a tone's whole bank before it repeats itself. */
export function createIdeaWriter(random = Math.random) {
  const shuffled = (templates: readonly Template[]) =>
    templates
      .map((template) => ({ template, place: random() }))
      .sort((a, b) => a.place - b.place)
      .map(({ template }) => template);
  const decks: Record<Tone, Template[]> = { casual: [], minimal: [], playful: [] };

  return function writeIdeas(wishes: Wishes) {
    const deck = decks[wishes.tone];
    if (deck.length === 0) deck.push(...shuffled(BANK[wishes.tone]));
    const hand = deck.splice(0, IDEAS_AT_ONCE);
    if (deck.length < IDEAS_AT_ONCE) {
      const recent = new Set([...hand, ...deck]);
      deck.push(...shuffled(BANK[wishes.tone].filter((template) => !recent.has(template))));
    }
    return hand.map((template, turn) => fillTemplate(template, wishes, turn));
  };
}
