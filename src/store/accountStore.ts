import { createStore } from 'zustand/vanilla';
import type { LoadStatus } from '../domain/loadStatus';

export type CodeRequest = { email: string; sentAtMs: number };

type AccountState = {
  status: LoadStatus;
  /** The signed-in address; null when signed out. */
  email: string | null;
  // A sign-in in progress is kept here, so that it survives the PIN gate while the walker reads mail.
  emailDraft: string;
  codeRequest: CodeRequest | null;
};

export function createAccountStore() {
  return createStore<AccountState>(() => ({
    status: 'loading',
    email: null,
    emailDraft: '',
    codeRequest: null,
  }));
}
