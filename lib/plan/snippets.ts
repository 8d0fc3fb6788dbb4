import { sortBy } from 'es-toolkit';

import { type Change, type Plan, put } from './plan';
import type { Snippet } from './records';

export const snippetsOf = (table: Plan['snippet'], profileId: string) =>
  sortBy(
    [...table.values()].filter((snippet) => snippet.profileId === profileId),
    ['createdAt', 'id'],
  );

/** Adds a snippet, or rewords the one with this id. */
export function saveSnippet(plan: Plan, snippet: Omit<Snippet, 'updatedAt'>): Change[] {
  if (!plan.profile.has(snippet.profileId)) throw new Error('This profile has been deleted.');
  return [put('snippet', { ...snippet, ...plan.snippet.get(snippet.id), text: snippet.text })];
}
