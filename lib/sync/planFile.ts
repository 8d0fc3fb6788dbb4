// A plan file holds some records as JSON. It never changes, and its name ends in its checksum.
import { attempt, partition } from 'es-toolkit';
import { z } from 'zod';

import type { Bytes } from '@/lib/device/fileStore';
import { isOrderKey, upgradeVersion } from '@/lib/plan/format1/versions';
import { canArrive, type Entry, FORMAT, keyOf } from '@/lib/plan/kinds';
import { isTombstone, type Version } from '@/lib/plan/versions';

import type { Phone } from './phone';

const NAME = /^plan-\d+-(\d{10})-([0-9a-f]{64})\.json$/;
const FILE_CHARACTERS = 256 * 1024;

export interface FileContents {
  records: [key: string, version: Version][];
  /** Whether it holds anything besides, which could not be merged. */
  hasMore: boolean;
}

export const isPlanFile = (name: string) => NAME.test(name);

export const formatOf = (name: string) => Number(/^plan-(\d+)-/.exec(name)?.[1]);

/** One more than any that its writer knew of, so that a later file has the greater name. */
export const generationOf = (name: string) => Number(NAME.exec(name)?.[1]);

/** Deletions lead, so that a profile's travels with its posts'. Posts wait for their pictures. */
const turnOf = ({ kind, value }: Entry) => (isTombstone(value) ? 0 : kind === 'post' ? 2 : 1);

/** Splits entries into files, one at a time, so that a large plan doesn't hold up the screen. */
export function* packFiles(entries: Entry[]) {
  let records: FileContents['records'] = [];
  let members: string[] = [];
  let length = 0;
  for (const [index, entry] of [...entries].sort((a, b) => turnOf(a) - turnOf(b)).entries()) {
    const member = `${JSON.stringify(keyOf(entry))}:${JSON.stringify(entry.value)}`;
    records.push([keyOf(entry), entry.value]);
    members.push(member);
    length += member.length;
    if (length < FILE_CHARACTERS && index < entries.length - 1) continue;
    yield { records, bytes: new TextEncoder().encode(`{${members.join(',\n')}}`) };
    [records, members, length] = [[], [], 0];
  }
}

export const nameFile = async (phone: Phone, generation: number, bytes: Bytes) =>
  `plan-${FORMAT}-${String(generation).padStart(10, '0')}-${await phone.sha256Of(bytes)}.json`;

const membersSchema = z.record(z.string(), z.unknown());

/** Null if the file is cut short or damaged. A format 1 file also gives its order records. */
export async function unpackFile(phone: Phone, name: string, bytes: Bytes) {
  if ((await phone.sha256Of(bytes)) !== NAME.exec(name)?.[2]) return null;
  const [, json] = attempt(() => membersSchema.parse(JSON.parse(new TextDecoder().decode(bytes))));
  if (!json) return null;
  const isOld = formatOf(name) < FORMAT;
  const [orders, members] = partition(Object.entries(json), ([key]) => isOld && isOrderKey(key));
  const records = members.filter(canArrive).flatMap(([key, version]): FileContents['records'] => {
    const [, current] = attempt(() => (isOld ? upgradeVersion(key, version) : version));
    return current ? [[key, current]] : [];
  });
  const hasMore = records.length < members.length;
  return { records, hasMore, orders: orders.map(([, order]) => order) };
}
