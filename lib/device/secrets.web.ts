// A browser has no keychain. This store is private to the origin and apart from the plan.
import { createStore, get, set } from 'idb-keyval';

const store = createStore('feed-planner-secrets', 'secrets');

export const readSecret = async (key: string) => (await get<string>(key, store)) ?? null;
export const writeSecret = (key: string, text: string) => set(key, text, store);
