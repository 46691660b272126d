/** A browser tab keeps its feed open in the background, and sounds alerts itself. */
export const canTakePushes: boolean = false;

export function getPushToken(): Promise<string | null> {
  return Promise.resolve(null);
}

export function onPushOpened(): () => void {
  return () => undefined;
}
