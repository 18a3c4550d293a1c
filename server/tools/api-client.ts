import {
  requestOf,
  routes,
  type Route,
  type RouteArguments,
  type RouteName,
  type RouteOutput,
  type Tokens,
} from '@backoffice/core';

export interface Answer {
  status: number;
  body: unknown;
  headers: Headers;
}

type Arguments<Name extends RouteName> = RouteArguments<(typeof routes)[Name]> & { file?: Blob };

/** Calls the API over HTTP as one person. The demo, the benchmark and the tests share it. */
export class ApiClient {
  tokens: Tokens | undefined;

  constructor(
    readonly origin: string,
    readonly headers: Record<string, string> = {},
  ) {}

  /** Answers with any status. */
  async attempt<Name extends RouteName>(
    name: Name,
    { file, ...values }: Arguments<Name>,
    headers: Record<string, string> = {},
  ): Promise<Answer> {
    const route: Route = routes[name];
    const { url, body } = requestOf(route, values);
    const form = file && new FormData();
    if (file) form?.append('file', file, 'photo');
    const response = await fetch(this.origin + url, {
      method: route.method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(this.tokens && { authorization: `Bearer ${this.tokens.accessToken}` }),
        ...this.headers,
        ...headers,
      },
      body: form ?? (body && JSON.stringify(body)),
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : await response.text(),
    };
  }

  /** Answers with the reply, or throws if it was refused. */
  async call<Name extends RouteName>(
    name: Name,
    values: Arguments<Name>,
    headers?: Record<string, string>,
  ): Promise<RouteOutput<(typeof routes)[Name]>> {
    const { status, body } = await this.attempt(name, values, headers);
    if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body as RouteOutput<(typeof routes)[Name]>;
  }

  async refresh(): Promise<void> {
    this.tokens = await this.call('refreshTokens', { refreshToken: this.tokens?.refreshToken ?? '' });
  }
}
