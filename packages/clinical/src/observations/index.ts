export const observationFacts = {};
