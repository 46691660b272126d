import { amountGiven, cautionCodes, type GivenDose } from '@bedside/clinical/medications';
import type { AppFeature } from '../../shell/feature';
import { routeLabel } from '../orders/wording';
import { headlineOf } from './finding-words';
import { t } from './strings';
import { joinDetails, nameOf, writeAmount } from './wording';

function writeGiven(body: GivenDose): string {
  const { route, site, indication, witness, identifiedBy, reason, overrides } = body;
  return joinDetails(
    writeAmount(amountGiven(body)),
    routeLabel(route),
    site,
    indication && t('forIndication', { indication }),
    witness && t('witnessed'),
    identifiedBy === 'typed' && t('typedCode'),
    reason && t('unscanned', { reason }),
    ...cautionCodes.map((code) => overrides[code] && `${headlineOf({ code })} (${overrides[code]})`),
  );
}

export const recordViews: AppFeature['records'] = {
  dose: {
    describe: ({ body }) =>
      body.status === 'given'
        ? { title: t(`course.${body.course}`, { drug: nameOf(body) }), detail: writeGiven(body) }
        : { title: t(`withheld.${body.status}`, { drug: nameOf(body) }), detail: body.reason },
    correct: ({ id }, { patient }) => ({
      name: 'DoseCorrection',
      params: { patientId: patient.id, corrects: id },
    }),
  },
  'infusion-change': {
    describe: ({ body }) => ({
      title: t(`changed.${body.change}`, { drug: nameOf(body) }),
      detail:
        'rate' in body ? joinDetails(writeAmount(body.rate), body.witness && t('witnessed')) : body.reason,
    }),
    correct: 'in-error-only',
  },
  'patch-removal': {
    describe: ({ body }) => ({ title: t('patchRemoved', { drug: nameOf(body) }) }),
    correct: 'in-error-only',
  },
  'effect-check': {
    describe: ({ body }) => ({
      title: t('effectChecked', { drug: nameOf(body) }),
      detail: joinDetails(t(`effect.${body.effect}`), body.note),
    }),
    correct: 'in-error-only',
  },
};
