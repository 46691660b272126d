import type { ServerFeature } from '../../feature.ts';

export const auditTrail: ServerFeature = {};
