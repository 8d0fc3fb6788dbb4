export const DAY_MS = 24 * 60 * 60 * 1000;

const dayOf = (time: number) => new Date(time).toISOString().slice(0, 10);

export const daysAgo = (count: number) => dayOf(Date.now() - count * DAY_MS);
