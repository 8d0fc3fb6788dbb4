import { reviewCaption, withLine } from '../captionText';
import { BANK, createIdeaWriter, fillTemplate } from '../ideas';
import { readKeywords } from '../keywords';

const FIVE = ['Lisbon', 'golden hour', 'dogs', 'film', 'old doors'];
const EMOJI = /\p{Extended_Pictographic}/u;

describe.each(Object.keys(BANK))('the %s bank', (tone) => {
  const fillAll = (keywords, hasEmoji = false) =>
    BANK[tone].map((template, turn) => fillTemplate(template, { keywords, hasEmoji }, turn));

  test.each([[[]], [['beach']], [FIVE]])('gives 40 different whole captions for %j', (keywords) => {
    const captions = fillAll(keywords);
    expect(new Set(captions).size).toBe(captions.length);
    expect(captions.length).toBeGreaterThanOrEqual(40);
    for (const caption of captions) {
      expect(caption).toMatch(/^\p{Lu}.*[.?]$/u);
      expect(caption).not.toMatch(/[{}[\]]| {2}| [,.]|undefined/);
      if (keywords.length > 0) expect(caption).toMatch(new RegExp(keywords.join('|'), 'i'));
    }
  });

  test('has an emoji in every caption or in none', () => {
    expect(fillAll(['beach'], true).filter((caption) => !EMOJI.test(caption))).toEqual([]);
    expect(fillAll(['beach'], false).filter((caption) => EMOJI.test(caption))).toEqual([]);
  });

  test('asking again gives new ideas: the whole bank first, and never the last five', () => {
    const write = createIdeaWriter();
    const hands = Array.from({ length: 60 }, () => write({ tone, keywords: [], hasEmoji: false }));
    expect(new Set(hands.slice(0, 8).flat()).size).toBe(40);
    hands.slice(1).forEach((hand, at) => expect(new Set([...hand, ...hands[at]]).size).toBe(10));
  });
});

test.each([
  [['fog'], 'Fog, lately.'],
  [['iPhone'], 'iPhone, lately.'],
  [['море', '바다'], 'Море and 바다, lately.'],
  [['black and white', 'rain'], 'Black and white, rain, lately.'],
  [['$& [x] {y}'], '$& [x] {y}, lately.'],
])('keywords %j stay as they were typed', (keywords, caption) => {
  expect(fillTemplate(['[Here], lately.', '🌿'], { keywords, hasEmoji: false }, 0)).toBe(caption);
});

test.each([
  ['Lately: [this].', 'Lately: the beach and fog.'],
  ['{This}, again.', 'The beach, again.'],
  ['From my {daily} diary.', 'From my beach diary.'],
])('a place takes "the" only where it stands alone: %s', (text, caption) => {
  const wishes = { keywords: ['beach', 'fog'], hasEmoji: false };
  expect(fillTemplate([text, '🌊'], wishes, 0)).toBe(caption);
});

test.each([
  ['', []],
  [' , # ,, ', []],
  ['beach,golden hour', ['beach', 'golden hour']],
  ['  beach ;  golden\u00a0 hour, ', ['beach', 'golden hour']],
  ['#beach #golden_hour#sea', ['beach', 'golden hour', 'sea']],
  ['sea #GoldenHour #iPhone', ['sea', 'Golden Hour', 'iPhone']],
  ['"beach", “sea”, and sand.', ['beach', 'sea', 'sand']],
  ['- beach\r\n- sea\r\n', ['beach', 'sea']],
  ['beach, Beach, #BEACH', ['beach']],
  ['\ufeffcafe\u0301\u200b\u0000', ['café']],
  ['海、夕日，＃東京', ['海', '夕日', '東京']],
  ['بحر، می\u200cروم', ['بحر', 'می\u200cروم']],
  ['#समुद्र #바다', ['समुद्र', '바다']],
  ['1,000 islands, b/w / St. Ives, C#', ['1,000 islands', 'b/w', 'St. Ives', 'C#']],
])('%j is read as %j', (typed, keywords) => {
  expect(readKeywords(typed)).toEqual({ keywords });
});

test('a sixth keyword and an overlong one are refused with the limit', () => {
  expect(readKeywords(FIVE.join()).problem).toBeUndefined();
  expect(readKeywords(`${FIVE.join()},rain`).problem).toBe('Use up to 5 keywords. This is 6.');
  expect(readKeywords('beach '.repeat(9)).problem).toMatch(/at most 40 characters/);
});

test('a caption is counted by characters, and flagged only past the limits', () => {
  expect(reviewCaption('🌊'.repeat(2200))).toEqual({ count: '2,200 / 2,200' });
  expect(reviewCaption('a'.repeat(2201)).problem).toMatch(/1 character too long/);
  const five = '#a#b #바다 #35mm #c no. #1 https://example.com/#part';
  expect(reviewCaption(five).hint).toBeUndefined();
  expect(reviewCaption(`${five} #f`).hint).toMatch(/^6 hashtags/);
  const emoji = '#travel #☀ #1️⃣ #❤️ #🌊 #🇮🇹italy #️⃣ example.com/shop#prints';
  expect(reviewCaption(emoji).hint).toMatch(/^6 hashtags/);
});

test('an idea is added without changing what is written', () => {
  expect(withLine('', 'Idea.')).toBe('Idea.');
  expect(withLine('Mine ', 'Idea.')).toBe('Mine \nIdea.');
  expect(withLine('Mine\n\n', 'Idea.')).toBe('Mine\n\nIdea.');
});
