import { screen } from '@testing-library/react-native';

import { device, InMemoryApi, renderApp } from '../../dev/testing/renderApp';
import { enterText, openTab, pressButton } from '../../dev/testing/userActions';

async function openFolders(api = new InMemoryApi()) {
  await renderApp({ api });
  await openTab('Folders');
}

async function createFolder(name: string) {
  await pressButton('New folder');
  await enterText('Folder name', name);
  await pressButton('Create');
}

test('shows an empty state', async () => {
  await openFolders();

  expect(await screen.findByText('No folders yet')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  const api = new InMemoryApi();
  api.hold('GET /folders');
  await openFolders(api);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the count, the marker and the initials of a shared folder', async () => {
  const api = new InMemoryApi();
  api.addFolder({ name: 'Dinners', members: [api.addUser('Sam Lee')], items: [api.addItem()] });
  await openFolders(api);

  expect(await screen.findByRole('button', { name: 'Dinners, 1 save · Shared' })).toBeOnTheScreen();
  expect(screen.getByText('SL')).toBeOnTheScreen();
});

test('opens a new folder', async () => {
  await openFolders();

  await createFolder('Summer trip');

  expect(await screen.findByRole('heading', { name: 'Summer trip' })).toBeOnTheScreen();
});

test('shows an error beside a blank name', async () => {
  await openFolders();

  await createFolder('  ');

  expect(screen.getByText('Give the folder a name')).toBeOnTheScreen();
});

test('keeps the typed name when creating fails', async () => {
  await openFolders();
  await device.setOnline(false);

  await createFolder('Summer trip');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('Summer trip');
});
