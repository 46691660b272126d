export * from './match.ts';
export * from './pack-code.ts';
export { checkDigit } from './gs1.ts';
