import { Database } from '../dev/testing/api/Database';
import { canRemoveFromFolder } from './permissions';

const db = new Database();
const [owner, author, otherMember] = ['Owner', 'Author', 'Other'].map((name) => db.addUser(name));

test.each([
  ["the folder's owner", true, owner],
  ['the member who added it', true, author],
  ['another member', false, otherMember],
])('whether %s may remove an item from a folder is %s', (_, expected, profile) => {
  expect(canRemoveFromFolder({ owner_id: owner.id }, { added_by: author.id }, profile)).toBe(
    expected,
  );
});
