import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { InMemoryApi, renderApp } from '../../../dev/testing/renderApp';
import { runAction } from '../../../dev/testing/startApp';
import { enterText, openTab, pressButton, pressControl } from '../../../dev/testing/userActions';

async function openFolder(api: InMemoryApi) {
  await renderApp({ api });
  await openTab('Folders');
  await pressButton(/^Dinners,/);
}

/** Opens a folder that holds one item of the user and one of Sam Lee. */
async function openSharedFolder(userRole: 'owner' | 'member') {
  const api = new InMemoryApi();
  const otherUser = api.addUser('Sam Lee');
  const folder = api.addFolder({
    name: 'Dinners',
    owner: userRole === 'owner' ? api.user : otherUser,
    members: [userRole === 'owner' ? otherUser : api.user],
    items: [
      api.addItem({ title: 'Pasta' }),
      api.addItem({ title: 'Soup', owner_id: otherUser.id }),
    ],
  });
  await openFolder(api);
  return folder;
}

test('shows who added each item', async () => {
  await openSharedFolder('owner');

  expect(await screen.findByText('Added by Sam Lee')).toBeOnTheScreen();
  expect(screen.getByText('Added by you')).toBeOnTheScreen();
});

test('shows an empty state', async () => {
  const api = new InMemoryApi();
  api.addFolder({ name: 'Dinners' });
  await openFolder(api);

  expect(await screen.findByText('Nothing in here yet')).toBeOnTheScreen();
});

test('says when the folder has been deleted elsewhere', async () => {
  const api = new InMemoryApi();
  api.addFolder({ name: 'Dinners' });
  api.fail('GET /folders/{id}', 'folder_not_found');
  await openFolder(api);

  expect(await screen.findByText('This folder is gone')).toBeOnTheScreen();
});

test('adds a save from the library', async () => {
  const api = new InMemoryApi();
  api.addItem({ title: 'Pasta' });
  api.addFolder({ name: 'Dinners' });
  await openFolder(api);

  await pressButton('Add saves');
  await pressControl('checkbox', /^Pasta,/);
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /^Pasta,/ })).toBeOnTheScreen();
});

test('a slow deletion does not close the screen that the user has opened since', async () => {
  const api = new InMemoryApi();
  api.addFolder({ name: 'Dinners' });
  const release = api.hold('DELETE /folders/{id}');
  await openFolder(api);
  await pressButton('Folder options');
  await pressButton('Delete folder');
  await pressButton('Delete');
  await pressButton('Back');
  await pressButton('Join with a code');

  await runAction(release);

  expect(screen.getByRole('heading', { name: 'Join folder' })).toBeOnTheScreen();
});

describe('as the owner', () => {
  test('renames the folder', async () => {
    await openSharedFolder('owner');

    await pressButton('Folder options');
    await pressButton('Rename');
    await enterText('Folder name', 'Suppers');
    await pressButton('Rename');

    expect(await screen.findByRole('heading', { name: 'Suppers' })).toBeOnTheScreen();
  });

  test('deletes the folder after confirmation', async () => {
    await openSharedFolder('owner');

    await pressButton('Folder options');
    await pressButton('Delete folder');
    await pressButton('Delete');

    expect(await screen.findByText('No folders yet')).toBeOnTheScreen();
  });

  test('removes another member’s item', async () => {
    await openSharedFolder('owner');

    await pressButton('Remove Soup from folder');
    await pressButton('Remove');

    expect(screen.queryByText('Soup')).toBeNull();
  });

  test('removes a member', async () => {
    const folder = await openSharedFolder('owner');

    await pressButton('2 members');
    await pressButton('Remove Sam Lee');
    await pressButton('Remove');

    expect(folder.members).toHaveLength(1);
  });

  test('shares the invite through the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const folder = await openSharedFolder('owner');

    await pressButton('Invite');
    await pressButton('Share invite');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(folder.inviteCode) });
  });

  test('shows a new invite code', async () => {
    const folder = await openSharedFolder('owner');
    const oldCode = folder.inviteCode;

    await pressButton('Invite');
    await pressButton('New code');
    await pressButton('Replace');

    expect(await screen.findByText(folder.inviteCode)).toBeOnTheScreen();
    expect(folder.inviteCode).not.toBe(oldCode);
  });
});

describe('as a member', () => {
  test('cannot invite', async () => {
    await openSharedFolder('member');

    expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
  });

  test('cannot rename or delete the folder', async () => {
    await openSharedFolder('member');

    await pressButton('Folder options');

    expect(screen.queryByRole('button', { name: /Rename|Delete/ })).toBeNull();
  });

  test('can remove only their own items', async () => {
    await openSharedFolder('member');

    expect(
      await screen.findByRole('button', { name: 'Remove Pasta from folder' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove Soup from folder' })).toBeNull();
  });

  test('leaves the folder after confirmation', async () => {
    await openSharedFolder('member');

    await pressButton('Folder options');
    await pressButton('Leave folder');
    await pressButton('Leave');

    expect(await screen.findByText('No folders yet')).toBeOnTheScreen();
  });
});
