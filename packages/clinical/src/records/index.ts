export * from './audit-only.ts';
export * from './corrections.ts';
export * from './fact.ts';
export * from './judgement.ts';
export * from './versions.ts';
