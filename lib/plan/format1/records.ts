// The fields of format 1's records, turned into today's.
import { placeOnTopAt } from '../placeKeys';

export const upgradePost = (post: { createdAt: number }) => ({
  ...post,
  // A post that its profile's order didn't list went on top, newest first.
  place: placeOnTopAt(post.createdAt),
});

export const upgradeLook = (look: object) => look;
