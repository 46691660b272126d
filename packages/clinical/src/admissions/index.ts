export * from './details.ts';
export * from './permissions.ts';
