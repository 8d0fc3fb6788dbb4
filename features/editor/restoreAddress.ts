/** A phone has no address bar to put right after leaving was refused. */
export const restoreAddress = (_actionType: string) => {};
