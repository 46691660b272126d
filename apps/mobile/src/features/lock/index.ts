import type { AppFeature } from '../../shell/feature';

export const lock: AppFeature = {};
