import type { AppFeature } from '../../shell/feature';

export const medications: AppFeature = {};
