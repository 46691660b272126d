import type { ServerFeature } from '../../feature.ts';

export const medications: ServerFeature = {};
