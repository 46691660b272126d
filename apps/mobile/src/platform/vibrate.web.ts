/** A browser's pattern starts with a buzz, and is refused until the page has been touched. */
export function vibrate(pattern: number[]): void {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate([0, ...pattern]);
}
