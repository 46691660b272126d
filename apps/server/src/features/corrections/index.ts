import type { ServerFeature } from '../../feature.ts';

export const corrections: ServerFeature = {};
