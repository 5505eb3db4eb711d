import type { LegalUrls } from '../../src/platform/legalUrls';

export const fakeLegalUrls: LegalUrls = {
  terms: 'https://fellmark.example/terms',
  privacy: 'https://fellmark.example/privacy',
};
