import type { AppFeature } from '../../shell/feature';
import { FormularyListener } from './use-formulary';

export const formulary: AppFeature = { Listener: FormularyListener };
