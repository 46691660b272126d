export * from './alert.ts';
export * from './attention.ts';
export * from './concerns.ts';
export * from './facts.ts';
export * from './readings.ts';
export * from './transitions.ts';
