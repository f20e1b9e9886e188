import { expect, test } from '../support/fixtures';
import { SAMPLES } from '../support/samples';
import { getInviteCode } from '../support/testUser';

const FOLDER_NAME = 'Dinners';

test('an invited member adds an item that the owner sees, and cannot rename the folder', async ({
  app: ownerApp,
  user: owner,
  otherApp: memberApp,
  otherUser: member,
}) => {
  await member.saveSample(SAMPLES.blogRecipe);
  await ownerApp.launchAs(owner.name);
  await ownerApp.openTab('Folders');
  await ownerApp.getButton('New folder').click();
  await ownerApp.page.getByRole('textbox', { name: 'Folder name' }).fill(FOLDER_NAME);
  await ownerApp.confirmDialog('Create');
  await ownerApp.getButton('Invite').click();
  const inviteCode = await ownerApp
    .getDialog('Invite')
    .getByText(/^[A-Z0-9]{8}$/)
    .innerText();
  await ownerApp.getButton('Close').click();
  await ownerApp.getButton('Back').click();

  await memberApp.launchAs(member.name);
  await memberApp.openTab('Folders');
  await memberApp.getButton('Join with a code').click();
  await memberApp.page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await memberApp.getButton('Join').click();
  await memberApp.getButton('Add saves').click();
  await memberApp.page.getByRole('checkbox', { name: SAMPLES.blogRecipe.title }).click();
  await expect(memberApp.page.getByRole('checkbox')).toBeChecked();
  await memberApp.getButton('Done').click();
  await expect(memberApp.getText('Added by you')).toBeVisible();

  await ownerApp.openFolder(FOLDER_NAME);
  await expect(ownerApp.getCard(SAMPLES.blogRecipe.title)).toContainText(
    `Added by ${member.name}`,
    { ignoreCase: true },
  );
  await memberApp.getButton('Folder options').click();
  await expect(memberApp.getButton('Leave folder')).toBeVisible();
  await expect(memberApp.getButton('Rename')).toBeHidden();
});

test('a deleted item leaves a shared folder for every member', async ({
  app: ownerApp,
  user: owner,
  otherApp: memberApp,
  otherUser: member,
}) => {
  const folder = await owner.createFolder(FOLDER_NAME);
  await member.joinFolder(folder);
  await owner.saveSample(SAMPLES.blogRecipe, folder);
  await memberApp.launchAs(member.name);
  await memberApp.openFolder(FOLDER_NAME);
  await expect(memberApp.getCard(SAMPLES.blogRecipe.title)).toBeVisible();
  await memberApp.getButton('Back').click();
  await ownerApp.launchAs(owner.name);
  await ownerApp.openFolder(FOLDER_NAME);
  await ownerApp.openItem(SAMPLES.blogRecipe);

  await ownerApp.getButton('Delete').click();
  await ownerApp.confirmDialog('Delete');

  await expect(ownerApp.getText('Nothing in here yet')).toBeVisible();
  await memberApp.openFolder(FOLDER_NAME);
  await expect(memberApp.getText('Nothing in here yet')).toBeVisible();
});

test('an invite link opened while signed out leads to Join after sign-in', async ({
  app,
  user,
  otherUser: owner,
}) => {
  const folder = await owner.createFolder(FOLDER_NAME);
  await owner.saveSample(SAMPLES.blogRecipe, folder);

  await app.launch(`/join/${getInviteCode(folder)}`);
  await app.submitTestLogin(user.name);

  await expect(app.getHeading(FOLDER_NAME)).toBeVisible();
  await app.getButton('Join').click();
  await expect(app.getCard(SAMPLES.blogRecipe.title)).toBeVisible();
});
