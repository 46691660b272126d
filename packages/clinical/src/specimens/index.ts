export const specimenFacts = {};
export const specimenSections = {};
