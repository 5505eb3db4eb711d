import { createHmac, randomInt } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import {
  CODE_LENGTH,
  requestCodeRequestSchema,
  verifyCodeRequestSchema,
} from '../../../src/domain/server/accountContract';
import { updateGrantClaim } from '../account/grants';
import { hasAccount } from '../account/users';
import { defineCallable, type Secrets } from '../defineCallable';
import { getUid } from '../documents';
import { consumeCode, releaseSend, reserveSend, saveCode } from './codeStorage';
import { type MailSettings, sendCodeMail } from './sendCodeMail';

type Options = {
  secrets: Secrets;
  /** Called during a request, because secrets have no value while the functions are being defined. */
  getSettings: () => MailSettings & { codeHashKey: string };
};

const generateCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export function defineSignInFunctions({ secrets, getSettings }: Options) {
  const hashCode = (email: string, code: string) =>
    createHmac('sha256', getSettings().codeHashKey).update(`${email} ${code}`).digest('hex');

  return {
    /** Reads neither accounts nor grants, so its response and its timing reveal neither. */
    requestCode: defineCallable({
      schema: requestCodeRequestSchema,
      secrets,
      async handleRequest({ email }) {
        const nowMs = Date.now();
        const code = generateCode();
        await reserveSend(email, nowMs);
        try {
          await sendCodeMail(getSettings(), email, code);
        } catch (error) {
          await releaseSend(email, nowMs);
          throw error;
        }
        // Stored last: a failed send is not rate-limited, so it must not create a code that can be guessed.
        await saveCode(email, hashCode(email, code));
      },
    }),

    verifyCode: defineCallable({
      schema: verifyCodeRequestSchema,
      secrets,
      async handleRequest({ email, code }) {
        await consumeCode(email, hashCode(email, code));
        const uid = getUid(email);
        if (!(await hasAccount(uid))) await getAuth().createUser({ uid, email, emailVerified: true });
        await updateGrantClaim(uid);
        return getAuth().createCustomToken(uid);
      },
    }),
  };
}
