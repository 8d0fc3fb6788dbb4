export const startImportRecovery = () => () => undefined;
