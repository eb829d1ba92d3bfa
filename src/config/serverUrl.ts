/** Validates the server address of a release build, and removes trailing slashes. */
export function parseServerUrl(value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must start with https://, received ${JSON.stringify(value)}`,
    );
  }
  return value.replace(/\/+$/, '');
}
