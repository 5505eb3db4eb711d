export interface Network {
  /** Reports the system's view of connectivity, without making a request. Never rejects. */
  isOnline(): Promise<boolean>;
}
