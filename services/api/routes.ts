import type { paths } from './schema.generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Every operation of the OpenAPI file, keyed as `GET /items/{id}`. */
type Operations = {
  [
    Entry in {
      [Path in keyof paths]: {
        [M in Method]: { route: `${Uppercase<M>} ${Path}`; operation: paths[Path][M] };
      }[Method];
    }[keyof paths] as Entry['operation'] extends undefined ? never : Entry['route']
  ]: Entry['operation'];
};

type JsonContent<T> = { content: { 'application/json': T } };
type JsonOf<Message> = Message extends JsonContent<infer Body> ? Body : void;

type ParametersOf<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;
type BodyOf<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never };
type SuccessOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export type Route = keyof Operations;
/** The `path` and `query` parameters and the `body` that a route takes. */
export type RouteInput<R extends Route> = ParametersOf<Operations[R]> & BodyOf<Operations[R]>;
export type RouteOutput<R extends Route> = SuccessOf<Operations[R]>;
