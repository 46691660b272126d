import type { AppFeature } from '../../shell/feature';

export const admin: AppFeature = {};
