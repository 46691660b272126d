import type { ServerFeature } from '../../feature.ts';

export const board: ServerFeature = {};
