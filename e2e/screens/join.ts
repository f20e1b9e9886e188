import { SHARED_FOLDER_NAME } from '../support/samples';
import { getInviteCode, TestUser } from '../support/testUser';
import { getSkeleton, type ScreenContext, type Screens } from './screen';

async function fetchSampleInviteCode(): Promise<string> {
  const demo = await TestUser.signIn('demo');
  const { folders } = await demo.request('GET /folders', {});
  const folder = folders.find(({ name }) => name === SHARED_FOLDER_NAME);
  if (!folder) throw new Error(`The demo user has no folder named "${SHARED_FOLDER_NAME}"`);
  return getInviteCode(folder);
}

async function enterCode({ app }: ScreenContext, code: string, userName = 'newcomer') {
  await app.launchAs(userName);
  await app.openTab('Folders');
  await app.getButton('Join with a code').click();
  await app.page.getByRole('textbox', { name: 'Invite code' }).fill(code);
}

export const JOIN_SCREENS: Screens = {
  'join-code-entry': async (context) => {
    await enterCode(context, '');
    return context.app.getHeading('Join folder');
  },
  'join-preview': async (context) => {
    await enterCode(context, await fetchSampleInviteCode());
    return context.app.getButton('Join');
  },
  'join-invalid-code': async (context) => {
    await enterCode(context, 'ABCD2345');
    return context.app.getText('That code doesn’t work');
  },
  'join-full': async (context) => {
    context.api.patch('GET /invites/{code}', (invite) => ({
      ...invite,
      member_count: 20,
      is_full: true,
    }));
    await enterCode(context, await fetchSampleInviteCode());
    return context.app.getText('This folder is full');
  },
  'join-already-a-member': async (context) => {
    await enterCode(context, await fetchSampleInviteCode(), 'guest');
    return context.app.getButton('Open folder');
  },
  'join-loading': async (context) => {
    await context.api.stall('GET /invites/{code}');
    await enterCode(context, 'ABCD2345');
    return getSkeleton(context.app);
  },
  'join-error': async (context) => {
    await context.api.fail('GET /invites/{code}');
    await enterCode(context, 'ABCD2345');
    return context.app.getButton('Retry');
  },
  'join-offline': async (context) => {
    await enterCode(context, '');
    await context.app.goOffline();
    return context.app.getText('No connection');
  },
};
