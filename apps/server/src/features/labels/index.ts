import type { ServerFeature } from '../../feature.ts';

export const labels: ServerFeature = {};
