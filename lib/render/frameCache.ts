interface Slot<Value> {
  value?: Value;
  state: 'loading' | 'ready' | 'failed';
  isUsed: boolean;
}

/** Holds Skia objects that load in the background, for as long as each frame asks for them. */
export function frameCache<Value extends { dispose(): void }>(onLoad: () => void) {
  const slots = new Map<string, Slot<Value>>();

  async function fill(key: string, slot: Slot<Value>, load: () => Promise<Value>) {
    slot.state = 'loading';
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

  function drop(shouldGo: (slot: Slot<Value>) => boolean) {
    for (const [key, slot] of slots) {
      if (!shouldGo(slot)) continue;
      slot.value?.dispose();
      slots.delete(key);
    }
  }

  return {
    /** What is held now. Starts to load it if it is absent, or a better one if it won't do. */
    get(key: string, load: () => Promise<Value>, willDo: (held: Value) => boolean = () => true) {
      const slot = slots.get(key) ?? { state: 'ready', isUsed: true };
      slots.set(key, slot);
      slot.isUsed = true;
      if (slot.state === 'ready' && !(slot.value && willDo(slot.value))) void fill(key, slot, load);
      return slot.value;
    },
    isLoading: () => [...slots.values()].some(({ state }) => state === 'loading'),
    dropUnused() {
      drop(({ isUsed }) => !isUsed);
      for (const slot of slots.values()) slot.isUsed = false;
    },
    forgetFailures: () => drop(({ state }) => state === 'failed'),
    dropAll: () => drop(() => true),
  };
}
