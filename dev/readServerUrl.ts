export function readServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error(
      'EXPO_PUBLIC_SERVER_URL is not set. Start Metro with: npm run dev',
    );
  }
  return serverUrl;
}
