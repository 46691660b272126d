export const assignmentFacts = {};
