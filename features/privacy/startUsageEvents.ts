export const startUsageEvents = () => () => undefined;
