export * from './instant.ts';
export * from './shift.ts';
export * from './zone.ts';
