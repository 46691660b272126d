import type { AppFeature } from '../../shell/feature';

export const labels: AppFeature = {};
