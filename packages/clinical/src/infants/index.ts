export const infantFacts = {};
export const infantSections = {};
