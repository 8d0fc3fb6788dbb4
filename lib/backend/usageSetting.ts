import { z } from 'zod';

import { localRecord } from '@/lib/storage/localRecord';

/** The "Usage events" switch. */
export const usageSetting = localRecord('local:usage-events', z.boolean(), true);
