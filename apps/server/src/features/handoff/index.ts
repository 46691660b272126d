import type { ServerFeature } from '../../feature.ts';

export const handoff: ServerFeature = {};
