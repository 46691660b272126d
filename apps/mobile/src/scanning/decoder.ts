/** A phone's camera module has its own decoder. */
export function prepareDecoder(): void {}
