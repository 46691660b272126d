export * from './plan.ts';
export * from './responsibility.ts';

export const assignmentFacts = {};
