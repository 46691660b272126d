import type { ServerFeature } from '../../feature.ts';

export const messages: ServerFeature = {};
