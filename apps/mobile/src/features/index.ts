import type { AppFeature } from '../shell/feature';
import { admin } from './admin';
import { admissions } from './admissions';
import { alerts } from './alerts';
import { assignments } from './assignments';
import { audit } from './audit';
import { board } from './board';
import { carePlan } from './care-plan';
import { corrections } from './corrections';
import { facility } from './facility';
import { formulary } from './formulary';
import { handoff } from './handoff';
import { hospitalLink } from './hospital-link';
import { infants } from './infants';
import { labels } from './labels';
import { licence } from './licence';
import { lock } from './lock';
import { medications } from './medications';
import { messages } from './messages';
import { more } from './more';
import { observations } from './observations';
import { orders } from './orders';
import { patients } from './patients';
import { records } from './records';
import { specimens } from './specimens';
import { staff } from './staff';

/** Tabs and menus follow this order, and a later feature's wrapper goes around an earlier one's. */
export const features: AppFeature[] = [
  patients,
  medications,
  specimens,
  infants,
  observations,
  carePlan,
  alerts,
  messages,
  handoff,
  board,
  assignments,
  orders,
  formulary,
  labels,
  admissions,
  corrections,
  admin,
  facility,
  staff,
  hospitalLink,
  audit,
  records,
  more,
  licence,
  lock,
];
