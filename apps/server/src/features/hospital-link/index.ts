import type { ServerFeature } from '../../feature.ts';

export const hospitalLink: ServerFeature = {};
