import type { Exporters } from './exporter.ts';
import { infantExporters } from './infants.ts';
import { medicationExporters } from './medications.ts';
import { observationExporters } from './observations.ts';
import { specimenExporters } from './specimens.ts';

export const exporters: Exporters = {
  ...medicationExporters,
  ...observationExporters,
  ...specimenExporters,
  ...infantExporters,
};
