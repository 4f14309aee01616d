/** `npm run android` forwards this port from the device; the iOS simulator shares the host's. */
const DEBUG_API_URL = 'http://localhost:8000';

export function resolveApiUrl(configuredUrl: string | undefined, isDebugBuild: boolean): string {
  if (isDebugBuild) {
    return configuredUrl || DEBUG_API_URL;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, got ${configuredUrl}.`);
  }
  return configuredUrl;
}
