export type ApiClient = ReturnType<typeof createApiClient>;

/** `get`, `post`, `put`, `patch` and `delete` return the JSON body and throw unless the status is 2xx. */
export function createApiClient(baseUrl: string, token?: string) {
  /** Returns the response whatever its status. */
  function sendRequest(method: string, path: string, body?: unknown) {
    return fetch(baseUrl + path, {
      method,
      headers: {
        ...(body !== undefined && {'Content-Type': 'application/json'}),
        ...(token !== undefined && {Authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify(body),
    });
  }

  function bindMethod(method: string) {
    return async (path: string, body?: unknown) => {
      const response = await sendRequest(method, path, body);
      const bodyText = await response.text();
      if (!response.ok) {
        throw new Error(
          `${method} ${path} returned ${response.status}: ${bodyText}`,
        );
      }
      return bodyText === '' ? undefined : JSON.parse(bodyText);
    };
  }

  return {
    sendRequest,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}
