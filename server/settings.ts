import { parseArgs } from 'node:util';

import { z } from 'zod';

export const HELP = `Serves the Feed Planner web app, its API and the desktop page.

Usage: feed-planner [options]

Options:
  -p, --port <number>   Port to listen on; 0 picks a free one  (PORT, default 8080)
      --host <address>  Address to listen on                   (LISTEN_HOST, default 127.0.0.1)
  -d, --data <folder>   Folder for the SQLite database         (DATA_DIR, default ./data)
  -h, --help            Show this help

Environment:
  DATABASE_URL     A postgres:// URL, to use PostgreSQL in place of SQLite
  REPORT_SECRET    Password of the usage report at /report, which is off without one
  TRUSTED_PROXIES  Number of reverse proxies in front of the server (default 0)
  QUOTA_MB         Megabytes that one install may keep (default 1024)
  TOTAL_QUOTA_MB   Megabytes that all installs together may keep (default 10240)`;

const wholeNumber = (message: string, min: number, max = Infinity) =>
  z.coerce.number(message).int(message).min(min, message).max(max, message);

const settingsSchema = z.object({
  port: wholeNumber('The port must be a whole number from 0 to 65535.', 0, 65535).default(8080),
  host: z.string().default('127.0.0.1'),
  dataDir: z.string().default('data'),
  databaseUrl: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://.')
    .optional(),
  reportSecret: z.string().min(12, 'REPORT_SECRET must have at least 12 characters.').optional(),
  trustedProxies: wholeNumber('TRUSTED_PROXIES must be a count, such as 1.', 0).default(0),
  quotaMegabytes: wholeNumber('QUOTA_MB must be a whole number above 0.', 1).default(1024),
  totalQuotaMegabytes: wholeNumber('TOTAL_QUOTA_MB must be a whole number above 0.', 1).default(
    10_240,
  ),
});
export type Settings = z.infer<typeof settingsSchema>;

/** A blank value counts as unset: a blank host would otherwise listen on every address. */
const firstOf = (...values: (string | undefined)[]) => values.find((value) => value?.trim());

/** Gives nothing if help was asked for. A flag wins over its variable. */
export function readSettings(args: string[], env: NodeJS.ProcessEnv): Settings | undefined {
  const { values: flags } = parseArgs({
    args,
    options: {
      port: { type: 'string', short: 'p' },
      host: { type: 'string' },
      data: { type: 'string', short: 'd' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (flags.help) return undefined;

  const { data, error } = settingsSchema.safeParse({
    port: firstOf(flags.port, env.PORT),
    host: firstOf(flags.host, env.LISTEN_HOST),
    dataDir: firstOf(flags.data, env.DATA_DIR),
    databaseUrl: firstOf(env.DATABASE_URL),
    reportSecret: firstOf(env.REPORT_SECRET),
    trustedProxies: firstOf(env.TRUSTED_PROXIES),
    quotaMegabytes: firstOf(env.QUOTA_MB),
    totalQuotaMegabytes: firstOf(env.TOTAL_QUOTA_MB),
  });
  if (error) throw new Error(error.issues[0]?.message);
  return data;
}
