import { z } from 'zod';

import type { Area, CloudFolder } from '../cloudTypes';
import { createDriveRequests, type DriveOptions } from './driveRequests';
import { jsonOf, nullIfMissing } from './refusal';
import { upload } from './upload';

const FILES = '/drive/v3/files';

const fileSchema = z.object({ id: z.string(), name: z.string(), size: z.coerce.number() });
const pageSchema = z.object({ files: z.array(fileSchema), nextPageToken: z.string().optional() });
type DriveFile = z.infer<typeof fileSchema>;

/** Drive's hidden folder for this app. It is flat, and lets any number of files share a name. */
export function createDriveFolder(options: DriveOptions) {
  const { attempt, stop } = createDriveRequests(options);
  /** From the latest listings, which saves a search for each download. */
  const listed: Record<Area, Map<string, DriveFile>> = { plans: new Map(), media: new Map() };

  async function search(q: string) {
    const found: DriveFile[] = [];
    let pageToken: string | undefined;
    do {
      const query = new URLSearchParams({
        q,
        spaces: 'appDataFolder',
        fields: 'nextPageToken,files(id,name,size)',
        pageSize: '1000',
        ...(pageToken && { pageToken }),
      });
      const page = pageSchema.parse(jsonOf(await attempt((send) => send(`${FILES}?${query}`))));
      found.push(...page.files);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return found;
  }

  const copiesOf = (name: string) => search(`name = '${name}'`);

  /** Copies hold the same bytes unless one was cut short, so the longest stands for them all. */
  const longestByName = (files: DriveFile[]) =>
    new Map(
      files
        .filter(({ size }) => size > 0)
        .sort((a, b) => a.size - b.size)
        .map((file) => [file.name, file]),
    );

  const folder: CloudFolder = {
    async list(area) {
      const files = await search(`appProperties has { key='area' and value='${area}' }`);
      listed[area] = longestByName(files);
      return [...listed[area].keys()];
    },
    async read(area, name) {
      const file = listed[area].get(name) ?? longestByName(await copiesOf(name)).get(name);
      // If this copy turns out gone or damaged, the next try looks for another.
      listed[area].delete(name);
      if (!file) return null;
      const reply = await attempt((send) => send(`${FILES}/${file.id}?alt=media`)).catch(
        nullIfMissing,
      );
      return reply?.bytes ?? null;
    },
    write: (area, name, bytes) =>
      attempt((send) =>
        upload(send, { name, parents: ['appDataFolder'], appProperties: { area } }, bytes),
      ),
    async remove(area, name) {
      listed[area].delete(name);
      for (const { id } of await copiesOf(name)) {
        await attempt((send) => send(`${FILES}/${id}`, { method: 'DELETE' })).catch(nullIfMissing);
      }
    },
  };
  return { folder, stop };
}
