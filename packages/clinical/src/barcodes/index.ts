export * from './match.ts';
export * from './pack-code.ts';
