import type { ServerFeature } from '../../feature.ts';

export const admin: ServerFeature = {};
