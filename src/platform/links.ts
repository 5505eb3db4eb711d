export interface Links {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens Fellmark's page in the system settings. */
  openAppSettings(): Promise<void>;
}
