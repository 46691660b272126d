import { ownCode } from '@bedside/clinical/labels';
import type { AppFeature } from '../../shell/feature';
import { t } from './strings';
import { writeVolume } from './volume';

function codeOf({ containerId }: { containerId: string }): string {
  return ownCode('milk', containerId);
}

export const recordViews: AppFeature['records'] = {
  pairing: { describe: () => ({ title: t('pairingRecord') }) },
  'milk-label': {
    describe: ({ body }) => ({
      title: t('labelRecord', { volume: writeVolume(body.volumeMl) }),
      detail: `${t(`storage.${body.storage}`)} · ${codeOf(body)}`,
    }),
    correct: (original, { patient }) => ({ name: 'LabelMilk', params: { patientId: patient.id, original } }),
    needsVerifiedClock: true,
  },
  'milk-event': {
    describe: ({ body }) => ({
      title: t('eventRecord', { did: t(`did.${body.action}`).toLowerCase() }),
      detail: body.note ? `${body.note} · ${codeOf(body)}` : codeOf(body),
    }),
    correct: 'in-error-only',
    needsVerifiedClock: true,
  },
  'milk-transfer': {
    describe: ({ body }) => ({
      title: t(body.sources.length > 1 ? 'poolRecord' : 'splitRecord', { code: codeOf(body) }),
      detail: body.sources
        .map((from) => t('portion', { volume: writeVolume(from.volumeMl), code: codeOf(from) }))
        .join('\n'),
    }),
    correct: 'in-error-only',
  },
  feeding: {
    describe: ({ body }) =>
      body.source === 'breast'
        ? {
            title: t('feedingRecord.breast', { minutes: body.minutes }),
            detail: `${t('side')}: ${t(`side.${body.side}`)}`,
          }
        : {
            title: t(`feedingRecord.${body.source}`, { volume: writeVolume(body.volumeMl) }),
            detail: body.source === 'formula' ? body.product : codeOf(body),
          },
    correct: (original, { patient }) => ({ name: 'Feeding', params: { patientId: patient.id, original } }),
  },
};
