export * from './check-milk.ts';
export * from './facts.ts';
export * from './family.ts';
export * from './judge.ts';
export * from './milk-life.ts';
export * from './milk-stock.ts';
