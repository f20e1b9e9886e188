import { Ajv2020 } from 'ajv/dist/2020.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import openApi from '../../openapi.json';
import { routes } from '../../src/http/routes.js';
import { applyReceipt, createFolder, createUrl, saveItem } from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const ajv = new Ajv2020({ strict: false, validateFormats: false }).addSchema(openApi, 'api');

const text = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.constantFrom('a\0b', `'); --`, '__proto__', '1e309', '-1', '%', '\\', ' ', 'a'.repeat(600)),
);
const cursor = fc
  .tuple(
    fc.constantFrom('2027-01-10T00:00:00Z', '0000-01-01T00:00:00Z', '2027-02-30T00:00:00Z', 'now'),
    fc.oneof(fc.uuid(), text),
  )
  .map((parts) => Buffer.from(parts.join('|')).toString('base64url'));

/** Mixes values that name real resources with malformed ones, so that handlers run too. */
function createRequestArbitrary(route, { user, folder, item }) {
  const validValues = {
    id: route.path.startsWith('/items') ? item.id : folder.id,
    item_id: item.id,
    folder_id: folder.id,
    user_id: user.id,
    code: folder.invite_code,
    url: createUrl(),
    category: 'travel',
    limit: '1',
    tz: 'Europe/Lisbon',
    receipt: 'dev:yearly',
  };
  const recordOf = (schema, malformedValue, options) => {
    const entries = Object.keys(schema?.shape ?? {}).map((key) => [
      key,
      fc.oneof(fc.constant(validValues[key] ?? 'soup'), malformedValue),
    ]);
    return fc.record(Object.fromEntries(entries), options);
  };
  const pathSegment = fc.oneof(
    text.map((value) => `_${encodeURIComponent(value)}`),
    fc.uuid(),
    fc.constant('%E0%A4%A'),
  );
  const jsonValue = fc.oneof(text, fc.constant('\ud800'), fc.jsonValue());
  return fc.record({
    params: recordOf(route.params, pathSegment),
    query: recordOf(route.query, fc.oneof(text, cursor, fc.array(text, { maxLength: 2 })), {
      requiredKeys: [],
    }),
    body: fc.oneof(
      { weight: 4, arbitrary: recordOf(route.body, jsonValue).map((body) => JSON.stringify(body)) },
      fc.json(),
      text,
    ),
    token: fc.oneof({ weight: 8, arbitrary: fc.constant(user.session.access_token) }, fc.string()),
  });
}

function listContractViolations({ method, path }, response) {
  const documented = openApi.paths[path][method].responses[response.status];
  if (!documented) return [`status ${response.status} is not documented`];
  if (!documented.content) return response.text ? ['body is not empty'] : [];
  if (!documented.content[response.type]) return [`type ${response.type} is not documented`];
  if (response.type !== 'application/json') return [];
  const pointer = [
    'paths',
    path,
    method,
    'responses',
    `${response.status}`,
    'content',
    response.type,
    'schema',
  ]
    .map((segment) => encodeURIComponent(segment.replaceAll('/', '~1')))
    .join('/');
  const validate = ajv.getSchema(`api#/${pointer}`);
  return validate(response.body) ? [] : validate.errors;
}

test.each(routes)('$method $path answers any input as openapi.json says', async (route) => {
  const user = await server.signIn();
  await applyReceipt(user);
  const folder = await createFolder(user);
  const item = await saveItem(user, { folder_id: folder.id });

  await fc.assert(
    fc.asyncProperty(createRequestArbitrary(route, { user, folder, item }), async (input) => {
      const path = route.path.replace(/\{(\w+)\}/g, (_match, name) => input.params[name]);
      const response = await server.anonymous[route.method](path)
        .query({ ...input.query })
        .auth(input.token, { type: 'bearer' })
        .type('json')
        .send(input.body);
      expect(response.status).toBeLessThan(500);
      expect(listContractViolations(route, response)).toEqual([]);
    }),
    { seed: 20270110, numRuns: 60 },
  );
});
