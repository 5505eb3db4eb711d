import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, PORTS } from './devServerSettings';

/** Holds the latest message to each address, for tests in other processes. */
const MAILBOX_DIRECTORY = join(__dirname, 'dist/mail');

/** SMTP response codes for the domains that simulate a permanent and a temporary failure. */
const FAILURE_CODES_BY_DOMAIN = new Map([
  ['undeliverable.test', 550],
  ['outage.test', 451],
]);

const getMessagePath = (email: string) => join(MAILBOX_DIRECTORY, `${encodeURIComponent(email)}.eml`);

/** Returns the code in the latest message that the mail server received for `email`. */
export async function readMailedCode(email: string): Promise<string> {
  const code = /^Subject: .*(\d{6})/m.exec(await readFile(getMessagePath(email), 'utf8'))?.[1];
  if (!code) throw new Error(`The latest message to ${email} has no code in its subject`);
  return code;
}

/** Starts an SMTP server on loopback that relays nothing. It runs until the process exits. */
export async function startMailServer(onCode?: (email: string, code: string) => void): Promise<void> {
  async function storeMessage(emails: string[], message: string): Promise<void> {
    await mkdir(MAILBOX_DIRECTORY, { recursive: true });
    for (const email of emails) {
      await writeFile(getMessagePath(email), message);
      onCode?.(email, await readMailedCode(email));
    }
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, respond) {
      const responseCode = FAILURE_CODES_BY_DOMAIN.get(address.split('@')[1] ?? '');
      respond(
        responseCode ? Object.assign(new Error(`Cannot deliver to ${address}`), { responseCode }) : null,
      );
    },
    onData(stream, { envelope }, respond) {
      const emails = envelope.rcptTo.map(({ address }) => address);
      text(stream)
        .then((message) => storeMessage(emails, message))
        .then(() => respond(), respond);
    },
  });
  await once(server.listen(PORTS.smtp, LOOPBACK_HOST).unref(), 'listening');
}
