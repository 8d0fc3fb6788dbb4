import { z } from 'zod';

import type { Area, CloudFolder } from '../cloudTypes';

import { createDriveRequests, type DriveOptions, nullIfMissing } from './driveRequests';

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
      const page = await attempt(async (send) =>
        pageSchema.parse(await (await send(`${FILES}?${query}`)).json()),
      );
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
      return attempt(async (send) => {
        const response = await send(`${FILES}/${file.id}?alt=media`);
        return new Uint8Array(await response.arrayBuffer());
      }).catch(nullIfMissing);
    },
    // A resumable upload takes files past 5 MB, and makes no file until it has every byte.
    write: (area, name, body) =>
      attempt(async (send) => {
        const session = await send(`/upload${FILES}?uploadType=resumable`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json; charset=UTF-8' },
          body: JSON.stringify({ name, parents: ['appDataFolder'], appProperties: { area } }),
        });
        const { pathname, search } = new URL(session.headers.get('Location') ?? '');
        const headers = { 'Content-Type': 'application/octet-stream' };
        await (await send(pathname + search, { method: 'PUT', headers, body })).text();
      }),
    async remove(area, name) {
      listed[area].delete(name);
      for (const { id } of await copiesOf(name)) {
        await attempt((send) => send(`${FILES}/${id}`, { method: 'DELETE' })).catch(nullIfMissing);
      }
    },
  };
  return { folder, stop };
}
