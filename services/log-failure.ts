/** Writes a handled error to the device's own log. Nothing is shown to the user or sent. */
export function logFailure(error: unknown): void {
  console.info('Handled error:', error);
}
