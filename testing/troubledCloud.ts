export const FAULTS = ['offline', 'late', 'unlisted', 'partial', 'twice', 'empty', 'unanswered'];

/** The cloud as one phone sees it on a bad day: `fault` strikes every `every`th chance. */
export function troubled(cloud, fault, every) {
  let chances = 0;
  const strikes = (kind) => kind === fault && ++chances % every === 0;
  const call = (work) => (strikes('offline') ? Promise.reject(new Error('Offline')) : work());
  return {
    list: (area) =>
      call(async () => {
        const names = strikes('empty') ? [] : await cloud.list(area);
        return names.flatMap((name) =>
          strikes('unlisted') ? [] : strikes('twice') ? [name, name, `${name} 2`] : name,
        );
      }),
    read: (area, name) =>
      call(async () => {
        const bytes = strikes('late') ? null : await cloud.read(area, name);
        return strikes('partial') ? bytes?.slice(0, -1) : bytes;
      }),
    write: (...file) =>
      call(async () => {
        await cloud.write(...file);
        if (strikes('unanswered')) throw new Error('Offline');
      }),
    remove: (...file) => call(() => cloud.remove(...file)),
  };
}
