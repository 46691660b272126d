export const alertFacts = {};
