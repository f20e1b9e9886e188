import { SAMPLES, SHARED_FOLDER_NAME } from '../support/samples';
import { TestUser } from '../support/testUser';
import { getSkeleton, type ScreenContext, type Screens } from './screen';

async function openFoldersTab({ app }: ScreenContext, userName = 'demo'): Promise<void> {
  await app.launchAs(userName);
  await app.openTab('Folders');
}

async function openSharedFolder({ app }: ScreenContext, userName = 'demo'): Promise<void> {
  await app.launchAs(userName);
  await app.openFolder(SHARED_FOLDER_NAME);
}

export const FOLDER_SCREENS: Screens = {
  folders: async (context) => {
    await openFoldersTab(context);
    return context.app.getCard(SHARED_FOLDER_NAME);
  },
  'folders-empty': async (context) => {
    await openFoldersTab(context, 'newcomer');
    return context.app.getText('No folders yet');
  },
  'folders-loading': async (context) => {
    await context.api.stall('GET /folders');
    await openFoldersTab(context);
    return getSkeleton(context.app);
  },
  'folders-error': async (context) => {
    await context.api.fail('GET /folders');
    await openFoldersTab(context);
    return context.app.getButton('Retry');
  },
  'folders-offline': async (context) => {
    await openFoldersTab(context);
    await context.app.getCard(SHARED_FOLDER_NAME).waitFor();
    await context.app.goOffline();
    return context.app.getText('You’re offline');
  },
  'folders-new-folder': async (context) => {
    await openFoldersTab(context);
    await context.app.getButton('New folder').click();
    return context.app.getDialog('New folder');
  },
  'folder-owner': async (context) => {
    await openSharedFolder(context);
    return context.app.getText('Added by Guest');
  },
  'folder-member': async (context) => {
    await openSharedFolder(context, 'guest');
    return context.app.getText('Added by you');
  },
  'folder-empty': async ({ app }) => {
    const user = await TestUser.create();
    await user.createFolder('Gift ideas');
    await app.launchAs(user.name);
    await app.openFolder('Gift ideas');
    return app.getText('Nothing in here yet');
  },
  'folder-loading': async (context) => {
    await context.api.stall('GET /folders/{id}/items');
    await openSharedFolder(context);
    return getSkeleton(context.app);
  },
  'folder-error': async (context) => {
    await context.api.fail('GET /folders/{id}/items');
    await openSharedFolder(context);
    return context.app.getButton('Retry');
  },
  'folder-offline': async (context) => {
    await openSharedFolder(context);
    await context.app.getCard(SAMPLES.guestRecipe.title).waitFor();
    await context.app.goOffline();
    return context.app.getText('You’re offline');
  },
  'folder-deleted': async (context) => {
    await context.api.fail('GET /folders/{id}', 404, 'not_found');
    await openSharedFolder(context);
    return context.app.getText('This folder is gone');
  },
  'folder-add-saves': async (context) => {
    await openSharedFolder(context);
    await context.app.getButton('Add saves').click();
    return context.app.page.getByRole('checkbox', { name: SAMPLES.recipeVideo.title });
  },
  'folder-invite': async (context) => {
    await openSharedFolder(context);
    await context.app.getButton('Invite').click();
    return context.app.getButton('Share invite');
  },
  'folder-members': async (context) => {
    await openSharedFolder(context);
    await context.app.getButton('2 members').click();
    return context.app.getDialog('Members');
  },
  'folder-options': async (context) => {
    await openSharedFolder(context);
    await context.app.getButton('Folder options').click();
    return context.app.getButton('Delete folder');
  },
  'folder-rename': async (context) => {
    await openSharedFolder(context);
    await context.app.getButton('Folder options').click();
    await context.app.getButton('Rename').click();
    return context.app.getDialog('Rename folder');
  },
  'folder-leave-confirmation': async (context) => {
    await openSharedFolder(context, 'guest');
    await context.app.getButton('Folder options').click();
    await context.app.getButton('Leave folder').click();
    return context.app.getDialog('Leave');
  },
};
