// What counts as a handle, and how one is found in whatever was pasted.
import { z } from 'zod';

import { MAX_HANDLE_LENGTH } from '@/constants/instagram';

/** Instagram's own pages, whose addresses look like a profile's. */
const OWN_PAGES = 'p|s|tv|reels?|share|stories|highlights|explore|direct|accounts|invites|_u|_n';
const SITE = String.raw`(?:^|[^\w-])(?:instagram\.com|instagr\.am)`;
const NAME = String.raw`@?(?!(?:${OWN_PAGES})(?![\w.]))([\w.]*\w)(?![.]*[\p{L}\p{N}_%-])`;

/** The first that matches holds the handle. */
const PASTED_FORMS = [
  `${SITE}/+(?:#!/)?(?:_u/|stories/)?${NAME}`,
  String.raw`${SITE}/accounts/\S*[?&]next=/${NAME}`,
  String.raw`instagram://user\?(?:\S*&)?username=${NAME}`,
  String.raw`\b(?:ig\.me/[mu]/|threads\.(?:net|com)/@)${NAME}`,
  // A page's title or an invitation: "Demo (@demo.feed) • Instagram photos".
  String.raw`^[^@]*[\s(]@${NAME}[^@]*$`,
].map((form) => new RegExp(form, 'iu'));

const LINK = /:\/\/|\.[a-z]{2,}\//i;

/** A sign-in page or a redirect holds the profile's link escaped. */
const unescaped = (text: string) => text.replace(/%[2-7][\da-f]/gi, decodeURIComponent);

/** Copied text also brings quotes, spaces, invisible marks and full-width letters. */
function handleIn(typed: string) {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/^[\s"'“”‘’«»]+|[\s"'“”‘’«»]+$/g, '');
  const found = PASTED_FORMS.map((form) => form.exec(unescaped(text))?.[1]).find(Boolean);
  return found ?? text.replace(/^@/, '');
}

export const handleSchema = z
  .string()
  .overwrite(handleIn)
  .min(1, 'Enter the handle of the profile.')
  .refine((text) => !LINK.test(text), 'This link names no profile. Type the handle instead.')
  .max(MAX_HANDLE_LENGTH, `A handle has at most ${MAX_HANDLE_LENGTH} characters.`)
  .regex(/^[a-z0-9._]*$/i, 'Use only letters A to Z, digits, "." and "_".');
