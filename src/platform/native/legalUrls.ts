import type { LegalUrls } from '../legalUrls';

/** Inlined at bundle time. app.config.ts fails a production build that lacks either value. */
export const nativeLegalUrls: LegalUrls = {
  terms: process.env.EXPO_PUBLIC_TERMS_URL ?? '',
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL ?? '',
};
