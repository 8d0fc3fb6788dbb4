import { z } from 'zod';

// Otherwise zod tries `new Function`, which the content security policy forbids.
z.config({ jitless: true });
