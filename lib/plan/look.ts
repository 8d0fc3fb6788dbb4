import { z } from 'zod';

import { frameStyleSchema, gridStyleSchema, textStyleSchema } from './composition';

/** A style saved for one profile, to apply to later frames and grid posts. */
export const lookSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  name: z.string().min(1),
  frame: frameStyleSchema,
  grid: gridStyleSchema,
  text: textStyleSchema,
  createdAt: z.int(),
  updatedAt: z.int(),
});
export type Look = z.infer<typeof lookSchema>;
