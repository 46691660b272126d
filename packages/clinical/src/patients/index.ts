export * from './age.ts';
export * from './allergy-list.ts';
export * from './facts.ts';
export * from './patient.ts';
export * from './similar-names.ts';
