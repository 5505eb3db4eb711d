/** The operator's published legal pages, to which both stores require links beside the prices. */
export interface LegalUrls {
  terms: string;
  privacy: string;
}
