import type { ServerFeature } from '../../feature.ts';

export const observations: ServerFeature = {};
