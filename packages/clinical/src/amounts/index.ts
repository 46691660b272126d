export * from './amount.ts';
export * from './units.ts';
