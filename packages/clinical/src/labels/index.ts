export * from './label.ts';
export * from './layout.ts';
export * from './own-code.ts';
