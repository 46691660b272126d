import type { AppFeature } from '../../shell/feature';

export const handoff: AppFeature = {};
