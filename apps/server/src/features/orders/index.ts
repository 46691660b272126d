import type { ServerFeature } from '../../feature.ts';

export const orders: ServerFeature = {};
