import { parseArgs } from 'node:util';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod/mini';
import { emailSchema } from '../src/domain/server/accountContract';

const USAGE =
  'Usage: npm run grant-access -- <email> --project <project ID> (--until <YYYY-MM-DD> | --revoke)';

function parseExpiryMs(until: string, nowMs: number): number {
  if (!z.iso.date().safeParse(until).success) {
    throw new RangeError(`--until must be a date as YYYY-MM-DD; received "${until}"`);
  }
  const expiresAtMs = endOfDay(parseISO(until)).getTime();
  if (expiresAtMs <= nowMs) throw new RangeError(`--until must not be in the past; received "${until}"`);
  return expiresAtMs;
}

/** Parses the arguments of `npm run grant-access`. `expiresAtMs` is null for --revoke. */
export function parseGrantArguments(args: string[], nowMs: number) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { project: { type: 'string' }, until: { type: 'string' }, revoke: { type: 'boolean' } },
  });
  const actionCount = [values.until, values.revoke].filter((value) => value !== undefined).length;
  if (positionals.length !== 1 || !values.project || actionCount !== 1) throw new Error(USAGE);

  const email = emailSchema.safeParse(positionals[0]);
  if (!email.success) throw new RangeError(`email must be an address; received "${positionals[0]}"`);

  const expiresAtMs = values.until === undefined ? null : parseExpiryMs(values.until, nowMs);
  return { projectId: values.project, email: email.data, expiresAtMs };
}
