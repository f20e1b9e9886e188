import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { ERROR_STATUSES, errorSchema, type ErrorCode } from './apiError.js';
import type { Route } from './route.js';
import { routes } from './routes.js';

type Responses = RouteConfig['responses'];

const describeJson = (schema: z.ZodType) => ({ 'application/json': { schema } });

function describeSuccess({ content, result, statuses = [200] }: Route): Responses {
  const description = 'Success';
  if (content) {
    return { 200: { description, content: { [content.type]: { schema: content.schema } } } };
  }
  if (!result) return { 204: { description } };
  return Object.fromEntries(
    statuses.map((status) => [status, { description, content: describeJson(result) }]),
  );
}

function listErrorCodes(route: Route): ErrorCode[] {
  const codes = new Set<ErrorCode>(route.errors);
  if (route.params ?? route.query ?? route.body) codes.add('invalid_request');
  if (route.params) codes.add('not_found');
  if (route.body) codes.add('request_too_large');
  if (!route.isPublic) codes.add('unauthorized');
  if (!route.isPublic || route.rateLimit) codes.add('rate_limited');
  return [...codes, 'internal_error', 'service_unavailable'];
}

function describeErrors(route: Route): Responses {
  const codes = listErrorCodes(route);
  const responses: Responses = {};
  for (const status of new Set(codes.map((code) => ERROR_STATUSES[code]))) {
    const description = codes.filter((code) => ERROR_STATUSES[code] === status).join(', ');
    responses[status] = { description, content: describeJson(errorSchema) };
  }
  return responses;
}

export function createOpenApiDocument(): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path,
      summary: route.summary,
      security: route.isPublic ? [] : [{ accessToken: [] }],
      request: {
        params: route.params,
        query: route.query,
        body: route.body && { required: true, content: describeJson(route.body) },
      },
      responses: { ...describeSuccess(route), ...describeErrors(route) },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tuckaway API', version: '1.0.0' },
  });
}
