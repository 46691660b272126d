export * from './allergies.ts';
export * from './compare.ts';
export { formNames, formSuitsRoute } from './forms.ts';
export * from './high-alert.ts';
export * from './product.ts';
export * from './read-drug.ts';
export * from './tall-man.ts';
export * from './terms.ts';
export { knownNames } from './vocabulary.ts';
