/** Writes to the device log (Logcat, Console.app). Nothing leaves the device. */
export function logError(message: string, cause: unknown): void {
  console.error(message, cause);
}
