import { parseApiError } from '../services/api/apiError';
import { getErrorMessage } from './errorMessages';

const GENERIC_MESSAGE = 'Something went wrong. Try again.';

test('words an API error by its code, not its technical message', () => {
  const error = parseApiError(
    { error: { code: 'save_limit_reached', message: 'saves >= 10' } },
    402,
  );
  expect(getErrorMessage(error)).toBe('Weekly save limit reached');
});

test.each([
  ['a code of a newer server', parseApiError({ error: { code: 'new_code', message: '' } }, 409)],
  ["a proxy's HTML page", parseApiError('<html>Bad Gateway</html>', 502)],
  ['a programming error', new TypeError('undefined is not a function')],
])('falls back to a generic message for %s', (_, error) => {
  expect(getErrorMessage(error)).toBe(GENERIC_MESSAGE);
});
