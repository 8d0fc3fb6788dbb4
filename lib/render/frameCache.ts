import { uniqBy } from 'es-toolkit';

interface Slot<Value> {
  value?: Value;
  state: 'loading' | 'ready' | 'failed';
}

export interface Wish<Value> {
  key: string;
  load(): Promise<Value>;
  /** What won't do is still shown, until a better one has loaded. */
  willDo?(held: Value): boolean;
}

/** Holds Skia objects that load in the background, from one frame to the next. */
export function frameCache<Value extends { dispose(): void }>(onLoad: () => void) {
  const slots = new Map<string, Slot<Value>>();

  async function fill({ key, load }: Wish<Value>) {
    const slot: Slot<Value> = { value: slots.get(key)?.value, state: 'loading' };
    slots.set(key, slot);
    try {
      const value = await load();
      if (slots.get(key) !== slot) return value.dispose();
      slot.value?.dispose();
      slot.value = value;
      slot.state = 'ready';
    } catch {
      // The preview shows a stand-in, and saving says what is wrong.
      slot.state = 'failed';
    }
    onLoad();
  }

  function drop(shouldGo: (slot: Slot<Value>, key: string) => boolean) {
    for (const [key, slot] of slots) {
      if (!shouldGo(slot, key)) continue;
      slot.value?.dispose();
      slots.delete(key);
    }
  }

  function isUnmet({ key, willDo = () => true }: Wish<Value>) {
    const { state = 'ready', value } = slots.get(key) ?? {};
    return state === 'ready' && !(value && willDo(value));
  }

  const isLoading = (key: string) => slots.get(key)?.state === 'loading';

  return {
    get: (key: string) => slots.get(key)?.value,
    /** Starts on what is lacking, `atOnce` at a time. True once each has loaded or failed. */
    load(wishes: Wish<Value>[], atOnce = Infinity) {
      const room = Math.max(0, atOnce - [...slots.keys()].filter(isLoading).length);
      const unmet = uniqBy(wishes.filter(isUnmet), ({ key }) => key);
      for (const wish of unmet.slice(0, room)) void fill(wish);
      return unmet.length === 0 && !wishes.some(({ key }) => isLoading(key));
    },
    keepOnly: (wishes: Wish<Value>[]) => drop((_, key) => !wishes.some((wish) => wish.key === key)),
    forgetFailures: () => drop(({ state }) => state === 'failed'),
  };
}
