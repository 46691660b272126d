export * from './facts.ts';
export * from './occurrences.ts';
export * from './plan.ts';
