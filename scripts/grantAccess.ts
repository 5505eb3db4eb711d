import { initializeApp } from 'firebase-admin/app';
import { setGrant } from '../functions/src/account/grants';
import { formatDate } from '../src/domain/format';
import { parseGrantArguments } from './parseGrantArguments';

// A grant ends at British midnight, wherever the operator is.
process.env.TZ = 'Europe/London';

async function grantAccess(): Promise<void> {
  const { projectId, email, expiresAtMs } = parseGrantArguments(process.argv.slice(2), Date.now());
  initializeApp({ projectId });
  await setGrant(email, expiresAtMs);
  console.log(
    expiresAtMs === null
      ? `Revoked access for ${email}.`
      : `Granted access to ${email} until the end of ${formatDate(expiresAtMs, 'dayMonthAndYear')}.`,
  );
}

grantAccess().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
