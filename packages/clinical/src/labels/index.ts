export * from './own-code.ts';
