import { renderAppHook, runAction } from '../dev/testing/startApp';
import { unavailableBilling } from '../services/billing';
import { useEntitlement, useProducts, usePurchase, useRestorePurchases } from './useBilling';
import { useUsage } from './useUsage';

const returnReceipt = (receipt) => async () => ({ receipt });

function renderBilling(billingMethods = {}) {
  return renderAppHook(
    () => ({
      entitlement: useEntitlement(),
      usage: useUsage(),
      products: useProducts(),
      purchase: usePurchase(),
      restore: useRestorePurchases(),
    }),
    { services: { billing: { ...unavailableBilling, ...billingMethods } } },
  );
}

test('a purchase makes the user pro and removes the limits', async () => {
  const { result } = await renderBilling({ purchase: returnReceipt('dev:yearly') });

  await runAction(() => result.current.purchase.mutate('yearly'));

  expect(result.current).toMatchObject({
    purchase: { data: 'purchased' },
    entitlement: { data: { pro: true, product: 'yearly' } },
    usage: { data: { save_limit: null } },
  });
});

test.each([
  ['is cancelled', async () => null, { data: 'cancelled' }],
  ['fails in the store', () => Promise.reject(new Error('Declined')), { isError: true }],
  [
    'has a receipt that the server rejects',
    returnReceipt('other'),
    { error: { code: 'invalid_receipt' } },
  ],
])('a purchase that %s changes nothing', async (_, purchase, expectedState) => {
  const { result } = await renderBilling({ purchase });

  await runAction(() => result.current.purchase.mutate('monthly'));

  expect(result.current).toMatchObject({
    purchase: expectedState,
    entitlement: { data: { pro: false } },
  });
});

test.each([
  ['restored', returnReceipt('dev:monthly')],
  ['nothingToRestore', async () => null],
])('restoring reports %s', async (expectedOutcome, restore) => {
  const { result } = await renderBilling({ restore });
  expect(await runAction(() => result.current.restore.mutateAsync())).toBe(expectedOutcome);
});

test('a subscription that never reached the server is sent at launch', async () => {
  const { result } = await renderBilling({ currentEntitlement: returnReceipt('dev:monthly') });
  expect(result.current.entitlement.data.pro).toBe(true);
});

test('without store billing there are no products', async () => {
  const { result } = await renderBilling();
  expect(result.current.products).toMatchObject({ status: 'ready', data: [] });
});
