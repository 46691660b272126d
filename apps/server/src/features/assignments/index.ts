import type { ServerFeature } from '../../feature.ts';

export const assignments: ServerFeature = {};
