/** The phone's settings. Both systems count weekdays from Sunday. */
export const region = { languageTag: 'en-GB', firstWeekday: 2, uses24hourClock: true };

export const getLocales = () => [region];
export const getCalendars = () => [region];
