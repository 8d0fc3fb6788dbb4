import { z } from 'zod';

export const registrationSchema = z.strictObject({ installId: z.uuid() });

export const deviceSchema = z.object({ token: z.string().min(1) });
