/** A `delayMs` of 0 yields to the event loop, so that the screen can draw and handle touches. */
export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
