export * from './facts.ts';
export * from './plan.ts';
export * from './responsibility.ts';
export * from './suggest.ts';
