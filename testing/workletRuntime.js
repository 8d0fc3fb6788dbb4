// A worklet runtime with the real one's rules, which the library's own stand-in lacks. A worklet
// runs later, from its compiled source, in a realm without the app's globals. Skia's objects cross
// by reference, other values are copied, and a plain function can't be called.
const { setImmediate } = require('node:timers/promises');
const vm = require('node:vm');

function carriedTo(realm, value) {
  if (typeof value === 'function') {
    // The real one is a worklet, and the library's stand-in is not.
    if (value.name === 'scheduleOnRN') return () => undefined;
    if (!value.__workletHash) {
      return () => {
        throw new Error(`[Worklets] Tried to synchronously call a Remote Function: ${value.name}`);
      };
    }
    const worklet = vm.runInContext(`(${value.__initData.code})`, realm);
    return worklet.bind({ __closure: carriedTo(realm, value.__closure) });
  }
  if (typeof value !== 'object' || value === null) return value;
  if (value.__typename__) {
    if (value.ref.isDeleted?.()) throw new Error('Attempted to access a disposed object.');
    return value;
  }
  if (ArrayBuffer.isView(value)) return value.slice();
  if (Array.isArray(value)) return value.map((item) => carriedTo(realm, item));
  if (value.constructor.name !== 'Object') {
    throw new Error(`[Worklets] Cannot copy value of type \`${value.constructor.name}\`.`);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, carriedTo(realm, item)]),
  );
}

module.exports = {
  createWorkletRuntime: () => vm.createContext({}),
  async runOnRuntimeAsync(realm, worklet, ...args) {
    await setImmediate();
    return carriedTo(realm, carriedTo(realm, worklet)(...carriedTo(realm, args)));
  },
};
