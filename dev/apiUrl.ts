const DEFAULT_API_PORT = '3000';

/** Returns `EXPO_PUBLIC_API_URL`, or the dev server on the host that served `bundleUrl`. */
export function getDevApiUrl(bundleUrl: string): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${new URL(bundleUrl).hostname}:${port}`
  );
}
