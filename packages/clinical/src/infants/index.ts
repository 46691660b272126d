export * from './facts.ts';
export const infantSections = {};
