/**
 * A caption and its emoji. `{words}` is replaced by one keyword and `[words]` by all of them; with
 * no keyword, the words themselves stay. A keyword can be any name or noun, singular or plural, so
 * no "a" comes before a slot and no verb or pronoun has to agree with it.
 */
export type Template = readonly [text: string, emoji: string];
