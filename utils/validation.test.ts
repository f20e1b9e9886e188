import { validateFolderName, validateQuestion } from './validation';

test('a blank folder name is refused', () => {
  expect(validateFolderName('   ')).toBe('Give the folder a name');
});

test('surrounding spaces do not count towards the length limit', () => {
  expect(validateFolderName(` ${'a'.repeat(60)} `)).toBeNull();
});

test('a question over the limit is refused with the limit', () => {
  expect(validateQuestion('a'.repeat(501))).toBe('Use 500 characters or fewer');
});
