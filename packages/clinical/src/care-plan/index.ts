export const carePlanFacts = {};
