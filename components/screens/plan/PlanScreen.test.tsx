import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/standIns/fakeBilling';
import { renderApp } from '../../../dev/testing/renderApp';
import { openTab, pressButton, pressControl } from '../../../dev/testing/userActions';
import { unavailableBilling, type Billing } from '../../../services/billing';

async function openPlan(billingOverrides: Partial<Billing> = {}) {
  const billing = { ...createFakeBilling(), ...billingOverrides };
  const { api } = await renderApp({ services: { billing } });
  await openTab('Settings');
  await pressButton('Upgrade');
  return api;
}

test('shows what the yearly plan saves', async () => {
  await openPlan();

  expect(await screen.findByText('Save 33%')).toBeOnTheScreen();
});

test('subscribes to the selected plan', async () => {
  const api = await openPlan();

  await pressControl('radio', /^Monthly/);
  await pressButton('Subscribe');

  expect(await screen.findByRole('heading', { name: 'You’re on Pro' })).toBeOnTheScreen();
  expect(api.entitlement.product).toBe('monthly');
});

test('says when a purchase is cancelled', async () => {
  await openPlan({ purchase: async () => null });

  await pressButton('Subscribe');

  expect(await screen.findByText('Purchase cancelled')).toBeOnTheScreen();
});

test('says when a purchase fails', async () => {
  await openPlan({ purchase: () => Promise.reject(new Error('Card declined')) });

  await pressButton('Subscribe');

  expect(await screen.findByText('Purchase failed')).toBeOnTheScreen();
});

test('restores an earlier purchase', async () => {
  await openPlan({ restore: async () => ({ receipt: 'dev:yearly' }) });

  await pressButton('Restore purchases');

  expect(await screen.findByRole('heading', { name: 'You’re on Pro' })).toBeOnTheScreen();
});

test('says when upgrades are unavailable', async () => {
  await openPlan(unavailableBilling);

  expect(await screen.findByText('Upgrades aren’t available yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});
