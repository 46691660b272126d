import type { ServerFeature } from '../../feature.ts';

export const carePlan: ServerFeature = {};
