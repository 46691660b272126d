/** A browser gives a page no way to. */
export function blockScreenCapture(): void {}
