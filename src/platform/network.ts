export interface Network {
  /** Reports the system's view of connectivity, without making a request. */
  isOnline(): Promise<boolean>;
}
