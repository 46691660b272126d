export const correctionFacts = {};
