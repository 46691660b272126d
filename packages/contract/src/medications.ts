import { idSchema } from '@bedside/clinical/fields';
import { doseKeySchema } from '@bedside/clinical/medications';
import { endpoint, nothing } from './endpoint.ts';
import { getChart } from './patients.ts';

const dose = doseKeySchema.extend({ patientId: idSchema });

export const claimDose = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/orders/:orderId/claim',
  summary:
    'Claim a dose, unless another nurse has it. The chart that comes back shows who has it or gave it.',
  input: dose,
  output: getChart.output,
});

export const releaseDose = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/orders/:orderId/release',
  summary: "Give up the caller's claim on a dose that was not given.",
  input: dose,
  output: nothing,
});
