export * from './doses.ts';
export * from './order.ts';
