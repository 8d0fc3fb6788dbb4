// Every usage event that can exist. No field holds free text, so nothing a person typed or picked
// can be put in one.
import { z } from 'zod';

/** Each event, and the only arguments that it takes. An argument is sent as part of the name. */
export const EVENT_ARGUMENTS = {
  app_open: [],
  post_created: ['single', 'carousel', 'gridPost', 'framed'],
  carousel_sliced: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20],
  grid_post_created: ['2h', '2v', '3', '4', '6', '9'],
  pro_purchased: [],
  desktop_paired: [],
} as const;

export type EventKind = keyof typeof EVENT_ARGUMENTS;
type ArgumentOf<Kind extends EventKind> = (typeof EVENT_ARGUMENTS)[Kind][number];

export type EventName = {
  [Kind in EventKind]: [ArgumentOf<Kind>] extends [never] ? Kind : `${Kind}(${ArgumentOf<Kind>})`;
}[EventKind];

export const EVENT_KINDS = Object.keys(EVENT_ARGUMENTS) as EventKind[];

export function namesOf(kind: EventKind) {
  const names = EVENT_ARGUMENTS[kind].map((argument) => `${kind}(${argument})`);
  return (names.length > 0 ? names : [kind]) as EventName[];
}

export const eventNameSchema = z.enum(EVENT_KINDS.flatMap(namesOf), 'This is not a known event.');

export const usageEventSchema = z.strictObject({
  name: eventNameSchema,
  installId: z.uuid(),
  /** As `Date.toISOString` writes it. */
  timestamp: z.iso.datetime({ precision: 3 }),
});
export type UsageEvent = z.infer<typeof usageEventSchema>;

/** After this long only daily totals remain, and they name no install. */
export const EVENT_RETENTION_DAYS = 90;
