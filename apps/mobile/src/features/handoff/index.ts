import type { Id } from '@bedside/clinical/fields';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type AppFeature, NURSING_ROLES } from '../../shell/feature';
import { HandoffScreen } from './handoff-screen';
import { HandoffNotice, HandoffPill, HandoffsScreen } from './handoffs-screen';
import { NoteScreen } from './note-screen';
import { t } from './strings';
import { HandoffListener } from './use-handoffs';

declare module '../../shell/routes' {
  interface Routes {
    Handoffs: undefined;
    Handoff: { patientId: Id };
    HandoffNote: { patientId: Id; corrects?: Id };
  }
}

const row = { label: t('title'), icon: ArrowLeftRight, roles: NURSING_ROLES };

export const handoff: AppFeature = {
  screens: { Handoffs: HandoffsScreen, Handoff: HandoffScreen, HandoffNote: NoteScreen },
  menu: [{ ...row, section: 'shift', destination: { name: 'Handoffs' } }],
  patientMenu: ({ patient }) => [
    { ...row, destination: { name: 'Handoff', params: { patientId: patient.id } } },
  ],
  PatientPills: HandoffPill,
  HomeNotice: HandoffNotice,
  records: {
    'handoff-note': {
      describe: ({ body }) => ({ title: t('note'), detail: body.note }),
      correct: ({ id }, { patient }) => ({
        name: 'HandoffNote',
        params: { patientId: patient.id, corrects: id },
      }),
    },
  },
  Listener: HandoffListener,
};
