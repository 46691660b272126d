import type { ServerFeature } from '../../feature.ts';

export const infants: ServerFeature = {};
