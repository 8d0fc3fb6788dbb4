/** How long a toast stays. */
export const TOAST_MS = { plain: 3000, withAction: 7000 };
