export * from './containers.ts';
export * from './judge.ts';
export * from './lab-order.ts';
export * from './match-tube.ts';
export * from './state.ts';
export * from './worklist.ts';
