export * from './handoffs.ts';
export * from './sbar.ts';
