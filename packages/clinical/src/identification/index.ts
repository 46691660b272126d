export * from './band.ts';
export * from './scan.ts';
export * from './judge-scan.ts';
