export const medicationFacts = {};
export const medicationSections = {};
