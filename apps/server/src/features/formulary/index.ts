import type { ServerFeature } from '../../feature.ts';

export const formulary: ServerFeature = {};
