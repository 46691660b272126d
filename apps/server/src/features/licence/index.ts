import type { ServerFeature } from '../../feature.ts';

export const licence: ServerFeature = {};
