import type { ServerFeature } from '../../feature.ts';

export const specimens: ServerFeature = {};
