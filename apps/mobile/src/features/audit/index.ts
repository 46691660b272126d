import type { AppFeature } from '../../shell/feature';

export const audit: AppFeature = {};
