/** React Native has no global `MessageEvent`, and partysocket constructs one for every message. */
export function polyfillMessageEvent(): void {
  if ('MessageEvent' in globalThis) return;
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, init?: { data?: unknown }) {
      super(type);
      this.data = init?.data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}
