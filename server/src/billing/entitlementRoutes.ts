import { z } from 'zod';
import { ApiError } from '../http/apiError.js';
import { defineRoute } from '../http/route.js';
import { entitlementSchema, getEntitlement, storeSubscription } from './entitlements.js';

export const entitlementRoutes = [
  defineRoute({
    method: 'get',
    path: '/entitlement',
    summary: 'Get the plan',
    result: entitlementSchema,
    handle: ({ services, userId }) => getEntitlement(services.pool, userId),
  }),

  defineRoute({
    method: 'post',
    path: '/entitlement',
    summary: 'Verify a store receipt and apply its subscription',
    body: z.object({ receipt: z.string().min(1) }),
    result: entitlementSchema,
    errors: ['invalid_receipt'],
    async handle({ services, userId, body }) {
      const subscription = await services.receiptVerifier.verifyReceipt(body.receipt, userId);
      if (!subscription) throw new ApiError('invalid_receipt', 'receipt proves no subscription');
      await storeSubscription(services.pool, userId, subscription);
      return getEntitlement(services.pool, userId);
    },
  }),
];
