export * from './containers.ts';
export * from './lab-order.ts';
export * from './state.ts';
