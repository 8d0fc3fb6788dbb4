// What became of each photo. The server forgets a name once the phone has the photo, so this tab
// remembers it.
import type { DesktopView, Outcome } from '@/protocol/desktop';

import { byId, element } from './dom';

const NAMES_KEY = 'feed-planner-sent-photos';

const OUTCOMES: Record<Outcome, string> = {
  added: 'Arrived on your phone',
  discarded: 'Discarded on your phone',
};

const namesById = (): Record<string, string> =>
  JSON.parse(sessionStorage.getItem(NAMES_KEY) ?? '{}');

export function rememberPhotos(photos: { id: string; name: string }[]) {
  const added = Object.fromEntries(photos.map(({ id, name }) => [id, name]));
  sessionStorage.setItem(NAMES_KEY, JSON.stringify({ ...namesById(), ...added }));
}

function showList(id: string, rows: { name: string; note: string }[]) {
  byId(id).hidden = rows.length === 0;
  byId(`${id}-files`).replaceChildren(
    ...rows.map(({ name, note }) =>
      element('li', {}, name, element('p', { className: 'note' }, note)),
    ),
  );
}

export function showSentPhotos(view?: DesktopView) {
  const { waiting = [], profiles = [], outcomes = {} } = view ?? {};
  if (view) rememberPhotos(waiting);
  else sessionStorage.removeItem(NAMES_KEY);

  showList(
    'waiting',
    waiting.map(({ name, profileId }) => {
      const profile = profiles.find(({ id }) => id === profileId);
      return { name, note: `For ${profile?.handle ?? 'a profile that is no longer shared'}` };
    }),
  );
  showList(
    'collected',
    Object.entries(namesById()).flatMap(([id, name]) => {
      const outcome = outcomes[id];
      return outcome ? { name, note: OUTCOMES[outcome] } : [];
    }),
  );
}
