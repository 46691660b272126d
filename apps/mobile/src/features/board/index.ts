import type { AppFeature } from '../../shell/feature';

export const board: AppFeature = {};
