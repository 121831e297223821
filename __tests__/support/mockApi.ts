export const API_URL = 'https://api.tonaseki.example';

export interface RecordedRequest {
  /** Such as `GET /me`. */
  route: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

type RouteHandler = (request: RecordedRequest) => unknown;

export function createErrorResponse(status: number, body: object): Response {
  return new Response(JSON.stringify({message: '', ...body}), {status});
}

/**
 * Replaces `fetch`. A handler returns a JSON body or a `Response`, or throws to
 * fail the connection. A route without a handler is a 404. Returns the request log.
 */
export function mockApi(
  handlers: Record<string, RouteHandler>,
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  global.fetch = async (input: Request) => {
    const url = new URL(input.url);
    const bodyText = await input.text();
    const request = {
      route: `${input.method} ${url.pathname}`,
      query: url.searchParams,
      headers: input.headers,
      body: bodyText === '' ? undefined : JSON.parse(bodyText),
    };
    requests.push(request);
    const handler = handlers[request.route];
    const result = handler
      ? await handler(request)
      : createErrorResponse(404, {code: 'not_found'});
    return result instanceof Response
      ? result
      : new Response(JSON.stringify(result));
  };
  return requests;
}
