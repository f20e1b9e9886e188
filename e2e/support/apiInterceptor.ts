import type { Page, Request } from '@playwright/test';

import type { Route, RouteOutput } from '../../services/api/routes';
import type { ServerErrorCode } from '../../services/api/types';
import { getOrigins } from './origins';

type JsonReviver = Parameters<typeof JSON.parse>[1];

function matchesRoute(request: Request, route: Route): boolean {
  const pattern = new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`);
  return pattern.test(`${request.method()} ${new URL(request.url()).pathname}`);
}

/** Alters the real server's responses, to reach states that it produces rarely or briefly. */
export class ApiInterceptor {
  private readonly patches: { route: Route; apply(body: unknown): unknown }[] = [];

  private constructor(private readonly page: Page) {}

  /** `reviver`, if given, rewrites the values of every JSON response. */
  static async install(page: Page, reviver?: JsonReviver): Promise<ApiInterceptor> {
    const interceptor = new ApiInterceptor(page);
    await page.route(`${getOrigins().api}/**`, async (route) => {
      const request = route.request();
      const patches = interceptor.patches.filter((patch) => matchesRoute(request, patch.route));
      if (patches.length === 0 && !reviver) return route.fallback();

      const response = await route.fetch();
      const isJson = response.headers()['content-type']?.includes('json');
      if (!response.ok() || !isJson) return route.fulfill({ response });
      const body: unknown = JSON.parse(await response.text(), reviver);
      const json = patches.reduce((patchedBody, patch) => patch.apply(patchedBody), body);
      return route.fulfill({ response, json });
    });
    return interceptor;
  }

  patch<R extends Route>(route: R, apply: (body: RouteOutput<R>) => RouteOutput<R>): void {
    this.patches.push({ route, apply });
  }

  /** Leaves every request to `route` unanswered. */
  async stall(route: Route): Promise<void> {
    await this.page.route(`${getOrigins().api}/**`, async (interceptedRoute) => {
      if (!matchesRoute(interceptedRoute.request(), route)) await interceptedRoute.fallback();
    });
  }

  async fail(route: Route, status = 500, code: ServerErrorCode = 'internal_error'): Promise<void> {
    const json = { error: { code, message: `${route} was intercepted` } };
    await this.page.route(`${getOrigins().api}/**`, (interceptedRoute) =>
      matchesRoute(interceptedRoute.request(), route)
        ? interceptedRoute.fulfill({ status, json })
        : interceptedRoute.fallback(),
    );
  }
}
