import type { Request, Response } from 'express';
import { z } from 'zod';
import { ApiError, type ErrorCode } from './apiError.js';
import type { ApiServices } from './apiServices.js';
import type { RouteRateLimit } from './rateLimits.js';

/** The part of a route that `openapi.json` describes. */
interface RouteContract<Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path, such as `/items/{id}`. */
  path: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** The JSON response. Without it or `content`, the route answers 204. */
  result?: Result;
  /** A response that the handler writes itself. */
  content?: { type: string; schema: z.ZodType };
  /** Success statuses of `result`; the handler selects any but the first. Defaults to 200. */
  statuses?: number[];
  /** Error codes beyond those that every route can return. */
  errors?: ErrorCode[];
  /** A limit that applies in addition to the user's total. */
  rateLimit?: RouteRateLimit;
}

interface RouteContext {
  services: ApiServices;
  /** The API's address as clients reach it, without a trailing slash. */
  baseUrl: string;
  request: Request;
  response: Response;
}

export interface Route extends RouteContract<z.ZodObject, z.ZodObject, z.ZodType, z.ZodType> {
  isPublic: boolean;
  run(context: RouteContext): Promise<void>;
}

interface RouteDefinition<Params, Query, Body, Result, Caller> extends RouteContract<
  Params,
  Query,
  Body,
  Result
> {
  handle(
    input: RouteContext &
      Caller & { params: z.output<Params>; query: z.output<Query>; body: z.output<Body> },
  ): Promise<z.input<Result>> | z.input<Result>;
}

const unknownSchema = z.unknown();

function parseInput<Schema extends z.ZodType>(
  schema: Schema | undefined,
  value: unknown,
  errorCode: ErrorCode,
): z.output<Schema> {
  const parsed = (schema ?? unknownSchema).safeParse(value);
  if (!parsed.success) throw new ApiError(errorCode, z.prettifyError(parsed.error));
  return parsed.data as z.output<Schema>;
}

function createRouteFactory<Caller>(isPublic: boolean, getCaller: (response: Response) => Caller) {
  return <
    Params extends z.ZodObject,
    Query extends z.ZodObject,
    Body extends z.ZodType,
    Result extends z.ZodType = z.ZodVoid,
  >(
    definition: RouteDefinition<Params, Query, Body, Result, Caller>,
  ): Route => {
    const resultSchema = definition.result && z.compile(definition.result);
    return {
      ...definition,
      isPublic,
      async run({ services, baseUrl, request, response }) {
        response.status(definition.statuses?.[0] ?? 200);
        const result = await definition.handle({
          services,
          baseUrl,
          request,
          response,
          // A malformed id names no resource.
          params: parseInput(definition.params, request.params, 'not_found'),
          query: parseInput(definition.query, request.query, 'invalid_request'),
          body: parseInput(definition.body, request.body, 'invalid_request'),
          ...getCaller(response),
        });
        // Parsing drops every field that the schema does not declare.
        if (resultSchema) response.json(resultSchema.parse(result));
        else if (!definition.content) response.status(204).end();
      },
    };
  };
}

/** Defines a route for signed-in users. Its schemas validate each call and document it. */
export const defineRoute = createRouteFactory(false, ({ locals }) => locals.caller);

export const definePublicRoute = createRouteFactory(true, () => ({}));
