import {
  admitPatient,
  dischargePatient,
  editPatient,
  replaceBand,
  transferPatient,
} from '@bedside/contract/admissions';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command } from '../../http/route.ts';
import { handleAdmission } from './admit.ts';
import { handleBandReplacement, handleDischarge, handleEdit, handleTransfer } from './changes.ts';

export const admissions: ServerFeature = {
  routes: [
    command(admitPatient, allow.chargeNurses, handleAdmission),
    command(editPatient, allow.chargeNurses, handleEdit),
    command(transferPatient, allow.chargeNurses, handleTransfer),
    command(dischargePatient, allow.chargeNurses, handleDischarge),
    command(replaceBand, allow.chargeNurses, handleBandReplacement),
  ],
};
