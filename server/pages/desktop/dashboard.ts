import type { DesktopView, SharedProfile } from '@/protocol/desktop';

import { byId, countOf, element, setChildren } from './dom';
import { showGrid } from './grid';
import { setMissingSlides } from './pictures';
import { showSentPhotos } from './sentPhotos';

/** For this tab only, so that two tabs can show two profiles. */
const CHOICE_KEY = 'feed-planner-desktop-profile';

const chips = new Map<string, HTMLElement>();
let chosenId: string | undefined;

/** The profile on show, which is the one that photos are added to. */
export const chosenProfileId = () => chosenId;

function chipFor({ id, handle }: SharedProfile, view: DesktopView) {
  const chip = chips.get(id) ?? element('button', {});
  chips.set(id, chip);
  return Object.assign(chip, {
    textContent: handle,
    ariaCurrent: String(id === chosenId),
    onclick() {
      sessionStorage.setItem(CHOICE_KEY, id);
      showDashboard(view);
    },
  });
}

function summaryOf({ posts }: SharedProfile) {
  if (posts.length === 0) return 'No posts yet. Add photos to start.';
  const planned = posts.filter(({ status }) => status === 'planned').length;
  return `${countOf(posts.length, 'post')} · ${planned} planned`;
}

/** Without a view, it takes every trace of the last one off the page. */
export function showDashboard(view?: DesktopView) {
  const lastId = sessionStorage.getItem(CHOICE_KEY);
  const profile = view?.profiles.find(({ id }) => id === lastId) ?? view?.profiles[0];
  chosenId = profile?.id;
  if (chosenId) sessionStorage.setItem(CHOICE_KEY, chosenId);

  byId('session').hidden = !view;
  byId('nothing-shared').hidden = !view || Boolean(profile ?? view.isPhoneAway);
  byId('phone-away').hidden = !view?.isPhoneAway;
  byId('dashboard').hidden = !profile;

  byId('paired-as').textContent = view ? `Paired as ${view.deviceLabel}` : '';
  byId('handle').textContent = profile?.handle ?? '';
  byId('post-count').textContent = profile ? summaryOf(profile) : '';
  byId('add-hint').textContent = profile ? `Drop or pick them for ${profile.handle}` : '';
  showSentPhotos(view);
  setChildren(byId('profiles'), view?.profiles.map((each) => chipFor(each, view)) ?? []);
  setMissingSlides(view?.missing ?? []);
  showGrid(profile?.posts ?? []);
}
