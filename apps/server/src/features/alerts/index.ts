import type { ServerFeature } from '../../feature.ts';

export const alerts: ServerFeature = {};
