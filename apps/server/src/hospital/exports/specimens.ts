import { plainCode } from '@bedside/clinical/identification';
import { holdsBlood } from '@bedside/clinical/specimens';
import type { Specimen } from '@medplum/fhirtypes';
import type { Exporters } from './exporter.ts';

const blood = {
  coding: [{ system: 'http://snomed.info/sct', code: '119297000', display: 'Blood specimen' }],
};

export const specimenExporters: Exporters = {
  collection: async ({ body, occurredAt, flags }, { subject, performer }, { db }) => {
    const { externalId } = await db
      .selectFrom('labOrders')
      .select('externalId')
      .where('id', '=', body.orderId)
      .executeTakeFirstOrThrow();
    const notes = [
      `${body.draw > 1 ? 'Redrawn' : 'Collected'} for ${body.test}`,
      ...(body.containerReason ? [`Not the container ordered: ${body.containerReason}`] : []),
      ...flags.map(({ message }) => message),
    ];
    const specimen: Specimen = {
      resourceType: 'Specimen',
      status: 'available',
      subject,
      ...(holdsBlood(body.container) && { type: blood }),
      ...(externalId !== null && { request: [{ reference: `ServiceRequest/${externalId}` }] }),
      collection: { collector: performer, collectedDateTime: occurredAt },
      container: [{ identifier: [{ value: plainCode(body.label.code) }], type: { text: body.container } }],
      note: notes.map((text) => ({ text })),
    };
    return { specimen };
  },
};
