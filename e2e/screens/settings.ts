import { TestUser } from '../support/testUser';
import { getSkeleton, type ScreenContext, type Screens } from './screen';

async function openSettings({ app }: ScreenContext, userName = 'demo'): Promise<void> {
  await app.launchAs(userName);
  await app.openTab('Settings');
}

async function openPlan(context: ScreenContext, userName?: string): Promise<void> {
  await openSettings(context, userName);
  await context.app.getButton('Upgrade').click();
}

export const SETTINGS_SCREENS: Screens = {
  settings: async (context) => {
    await openSettings(context);
    return context.app.getHeading('Free plan');
  },
  'settings-limit-reached': async (context) => {
    context.api.patch('GET /usage', (usage) => ({ ...usage, save_count: 10 }));
    await openSettings(context);
    return context.app.getText('10/10');
  },
  'settings-pro': async (context) => {
    const user = await TestUser.signIn('subscriber');
    await user.setPlan('yearly');
    await openSettings(context, user.name);
    return context.app.getText('Yearly plan');
  },
  'settings-loading': async (context) => {
    await context.api.stall('GET /usage');
    await openSettings(context);
    return getSkeleton(context.app);
  },
  'settings-error': async (context) => {
    await context.api.fail('GET /usage');
    await openSettings(context);
    return context.app.getButton('Retry');
  },
  'settings-offline': async (context) => {
    await context.app.launchAs('demo');
    await context.app.goOffline();
    await context.app.openTab('Settings');
    return context.app.getText('No connection').or(context.app.getHeading('Free plan'));
  },
  'settings-delete-confirmation': async (context) => {
    await openSettings(context);
    await context.app.getButton('Delete account').click();
    return context.app.getText('The people you share with');
  },
  plan: async (context) => {
    await openPlan(context);
    return context.app.getButton('Subscribe');
  },
  'plan-purchased': async (context) => {
    await openPlan(context, (await TestUser.create()).name);
    await context.app.getButton('Subscribe').click();
    return context.app.getHeading('You’re on Pro');
  },
  'plan-purchase-failed': async (context) => {
    await context.api.fail('POST /entitlement', 400, 'invalid_receipt');
    await openPlan(context);
    await context.app.getButton('Subscribe').click();
    return context.app.getText('Purchase failed');
  },
  'plan-purchase-cancelled': async (context) => {
    await context.app.page.addInitScript(() => {
      window.previewBilling = { purchase: async () => null };
    });
    await openPlan(context, (await TestUser.create()).name);
    await context.app.getButton('Subscribe').click();
    return context.app.getText('Purchase cancelled');
  },
  'plan-unavailable': async (context) => {
    await context.app.page.addInitScript(() => {
      window.previewBilling = { getProducts: async () => [] };
    });
    await openPlan(context);
    return context.app.getText('Upgrades aren’t available yet');
  },
};
