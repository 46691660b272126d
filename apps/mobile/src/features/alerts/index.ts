import type { AppFeature } from '../../shell/feature';

export const alerts: AppFeature = {};
