import type { ServerFeature } from '../feature.ts';
import { admissions } from './admissions/index.ts';
import { alerts } from './alerts/index.ts';
import { assignments } from './assignments/index.ts';
import { auditTrail } from './audit/index.ts';
import { board } from './board/index.ts';
import { carePlan } from './care-plan/index.ts';
import { corrections } from './corrections/index.ts';
import { facility } from './facility/index.ts';
import { formulary } from './formulary/index.ts';
import { handoff } from './handoff/index.ts';
import { hospitalLink } from './hospital-link/index.ts';
import { infants } from './infants/index.ts';
import { labels } from './labels/index.ts';
import { licence } from './licence/index.ts';
import { medications } from './medications/index.ts';
import { messages } from './messages/index.ts';
import { monitoring } from './monitoring/index.ts';
import { observations } from './observations/index.ts';
import { orders } from './orders/index.ts';
import { patients } from './patients/index.ts';
import { records } from './records/index.ts';
import { signIn } from './sign-in/index.ts';
import { specimens } from './specimens/index.ts';
import { staff } from './staff/index.ts';

export const features: ServerFeature[] = [
  admissions,
  alerts,
  assignments,
  auditTrail,
  board,
  carePlan,
  corrections,
  facility,
  formulary,
  handoff,
  hospitalLink,
  infants,
  labels,
  licence,
  medications,
  messages,
  monitoring,
  observations,
  orders,
  patients,
  records,
  signIn,
  specimens,
  staff,
];
