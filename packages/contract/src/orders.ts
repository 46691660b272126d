import { idSchema, reasonSchema } from '@bedside/clinical/fields';
import {
  enteredOrderSchema,
  medOrderSchema,
  spellingKindSchema,
  spellingSchema,
} from '@bedside/clinical/orders';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';

export const ORDER_REVIEWS: Hint = 'order-reviews';
export const ORDER_SPELLINGS: Hint = 'order-spellings';

const seenOrder = z.object({ patientId: idSchema, orderId: idSchema, version: z.int() });

export const getOrderReviews = endpoint({
  method: 'GET',
  path: '/api/order-reviews',
  summary: "The orders of the user's patients that wait for a charge nurse to complete them.",
  input: nothing,
  output: z.object({ orders: z.array(medOrderSchema.extend({ unitId: idSchema })) }),
});

export const completeOrder = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/orders/:orderId/review',
  summary: 'Complete an order that could not be read.',
  input: seenOrder.extend({
    order: enteredOrderSchema,
    /** Which of the order's unknown spellings mean the same on every other order. */
    remember: z.array(spellingKindSchema).max(2),
  }),
  output: nothing,
});

export const enterOrder = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/orders',
  summary: 'Enter a medication order by hand. Sending the same id again adds nothing.',
  input: z.object({ patientId: idSchema, orderId: idSchema, order: enteredOrderSchema }),
  output: nothing,
});

export const stopOrder = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/orders/:orderId/stop',
  summary: 'Stop an order that was entered by hand.',
  input: seenOrder.extend({ reason: reasonSchema }),
  output: nothing,
});

export const reopenOrderReview = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/orders/:orderId/reopen',
  summary: "Send one of the hospital's orders back to review, because it was read or completed wrongly.",
  input: seenOrder,
  output: nothing,
});

export const getOrderSpellings = endpoint({
  method: 'GET',
  path: '/api/order-spellings',
  summary: 'The frequency and route spellings that the facility has been taught.',
  input: nothing,
  output: z.object({ spellings: z.array(spellingSchema) }),
});

export const forgetOrderSpelling = endpoint({
  method: 'POST',
  path: '/api/order-spellings/forget',
  summary: 'Forget a spelling, so that orders that use it wait for review again.',
  input: z.object({ kind: spellingKindSchema, spelling: z.string().max(2000) }),
  output: nothing,
});
