import type { AppFeature } from '../../shell/feature';

export const orders: AppFeature = {};
