import { expect, test } from 'vitest';
import committedDocument from '../../openapi.json';
import { createOpenApiDocument } from '../../src/http/openApi.js';

test('openapi.json is current; `npm run generate:openapi` rewrites it', () => {
  expect(committedDocument).toEqual(createOpenApiDocument());
});
