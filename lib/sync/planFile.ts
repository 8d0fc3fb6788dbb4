// A plan file holds some records as JSON. It never changes, and its name ends in its checksum.
import { z } from 'zod';

import type { Bytes } from '@/lib/device/fileStore';
import { type Entry, isTombstone, keyOf, parseEntry } from '@/lib/plan/records';

import type { Phone } from './phone';

const FORMAT = 1;
const NAME = new RegExp(`^plan-${FORMAT}-(\\d{10})-([0-9a-f]{64})\\.json$`);
const FILE_CHARACTERS = 256 * 1024;

export const isPlanFile = (name: string) => NAME.test(name);

export const isNewerFormat = (name: string) => Number(/^plan-(\d+)-/.exec(name)?.[1]) > FORMAT;

/** One more than any that its writer knew of, so that a later file has the greater name. */
export const generationOf = (name: string) => Number(NAME.exec(name)?.[1]);

/** The record as a file holds it: only the fields of its schema, in the schema's order. */
export const textOf = (entry: Entry) => JSON.stringify(parseEntry(keyOf(entry), entry.value).value);

/** Deletions lead, so that a profile's travels with its posts'. Posts wait for their pictures. */
const placeOf = ({ kind, value }: Entry) => (isTombstone(value) ? 0 : kind === 'post' ? 2 : 1);

/** Splits entries into files, one at a time, so that a large plan doesn't hold up the screen. */
export function* packFiles(entries: Entry[]) {
  let packed: Entry[] = [];
  let members: string[] = [];
  let length = 0;
  for (const [index, entry] of [...entries].sort((a, b) => placeOf(a) - placeOf(b)).entries()) {
    const member = `${JSON.stringify(keyOf(entry))}:${textOf(entry)}`;
    packed.push(entry);
    members.push(member);
    length += member.length;
    if (length < FILE_CHARACTERS && index < entries.length - 1) continue;
    yield { entries: packed, bytes: new TextEncoder().encode(`{${members.join(',\n')}}`) };
    [packed, members, length] = [[], [], 0];
  }
}

export const nameFile = async (phone: Phone, generation: number, bytes: Bytes) =>
  `plan-${FORMAT}-${String(generation).padStart(10, '0')}-${await phone.sha256Of(bytes)}.json`;

const recordsSchema = z.record(z.string(), z.unknown());

/** Null if the file is cut short or damaged. */
export async function unpackFile(phone: Phone, name: string, bytes: Bytes) {
  if ((await phone.sha256Of(bytes)) !== NAME.exec(name)?.[2]) return null;
  try {
    const records = recordsSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    return Object.entries(records).map(([key, json]) => parseEntry(key, json));
  } catch {
    return null;
  }
}
