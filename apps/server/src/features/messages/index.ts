import { getInbox, getPatientThreads, getThread, markThreadRead } from '@bedside/contract/messages';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command, query } from '../../http/route.ts';
import { judgeMessage, judgeThread } from './judge.ts';
import { readInbox, readPatientThreads, readThread } from './reading.ts';
import { appendMessage, markRead, startThread } from './writing.ts';

export const messages: ServerFeature = {
  routes: [
    query(getInbox, allow.nurses, readInbox),
    query(getPatientThreads, allow.nurses, readPatientThreads),
    query(getThread, allow.nurses, readThread),
    command(markThreadRead, allow.nurses, markRead),
  ],
  facts: {
    thread: { needs: 'nothing', inChart: () => 'never', judge: judgeThread, stored: startThread },
    message: {
      needs: 'nothing',
      inChart: () => 'never',
      judge: judgeMessage,
      stored: (ctx, record) => appendMessage(ctx, record.body.threadId, record),
    },
  },
  onStayChange: async ({ db }, { patient }) => {
    await db
      .updateTable('threads')
      .set({ unitId: patient.unitId })
      .where('patientId', '=', patient.id)
      .where('unitId', '<>', patient.unitId)
      .execute();
  },
};
