export const startPro = () => () => undefined;
