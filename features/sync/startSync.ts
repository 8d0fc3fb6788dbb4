export const startSync = () => () => undefined;
