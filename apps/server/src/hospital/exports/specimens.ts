import type { Exporters } from './exporter.ts';

export const specimenExporters: Exporters = {};
