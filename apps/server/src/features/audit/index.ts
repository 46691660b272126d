import { exportAudit, getSafetyReport, searchAudit } from '@bedside/contract/audit';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { bypassReadQueue, query } from '../../http/route.ts';
import { handleExport } from './export.ts';
import { buildSafetyReport } from './report/build-report.ts';
import { handleSearch } from './search.ts';

export const auditTrail: ServerFeature = {
  routes: [
    query(searchAudit, allow.chargeNursesAndAdministrators, handleSearch),
    query(exportAudit, allow.chargeNursesAndAdministrators, handleExport),
    bypassReadQueue(query(getSafetyReport, allow.chargeNursesAndAdministrators, buildSafetyReport)),
  ],
};
