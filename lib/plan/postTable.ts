import type { Post } from './records';

export type Group = ReadonlyMap<string, Post>;

const NO_POSTS: Group = new Map();

/** Posts by id, kept apart by profile, so that an edit copies only its own profile's. */
export class PostTable {
  constructor(private readonly byProfile: ReadonlyMap<string, Group> = new Map()) {}

  get groups() {
    return this.byProfile;
  }

  profileIds() {
    return [...this.groups.keys()];
  }

  of(profileId: string) {
    return this.groups.get(profileId) ?? NO_POSTS;
  }

  get(id: string) {
    for (const group of this.groups.values()) if (group.has(id)) return group.get(id);
    return undefined;
  }

  has(id: string) {
    return this.get(id) !== undefined;
  }

  get size() {
    return [...this.groups.values()].reduce((sum, group) => sum + group.size, 0);
  }

  values() {
    return [...this.groups.values()].flatMap((group) => [...group.values()]);
  }

  keys() {
    return this.values().map((post) => post.id);
  }

  /** A table with these posts put in. `null` takes one out. */
  with(posts: ReadonlyMap<string, Post | null>) {
    const copies = new Map<string, Map<string, Post>>();
    function copyOf(profileId: string, group: Group) {
      const copy = copies.get(profileId) ?? new Map(group);
      copies.set(profileId, copy);
      return copy;
    }
    posts.forEach((post, id) => {
      const old = this.get(id);
      if (old) copyOf(old.profileId, this.of(old.profileId)).delete(id);
      if (post) copyOf(post.profileId, this.of(post.profileId)).set(id, post);
    });
    const groups = new Map([...this.groups, ...copies]);
    return new PostTable(new Map([...groups].filter(([, group]) => group.size > 0)));
  }
}
