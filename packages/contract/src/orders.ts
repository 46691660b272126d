import type { Hint } from './feed.ts';

export const ORDER_REVIEWS: Hint = 'order-reviews';
