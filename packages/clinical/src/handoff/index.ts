export * from './handoffs.ts';
