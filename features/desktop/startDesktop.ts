export const startDesktop = () => () => undefined;
