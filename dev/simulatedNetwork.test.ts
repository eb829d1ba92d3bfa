import { installSimulatedNetwork } from './simulatedNetwork';

const SERVER_URL = 'https://nightreel.example';

beforeEach(() => {
  globalThis.fetch = async () => new Response('from the network');
});

test('passes requests through while online', async () => {
  installSimulatedNetwork(SERVER_URL);

  const response = await fetch(`${SERVER_URL}/health`);

  expect(await response.text()).toBe('from the network');
});

test('rejects requests to the server while offline', async () => {
  installSimulatedNetwork(SERVER_URL).setState('offline');

  await expect(fetch(new Request(`${SERVER_URL}/health`))).rejects.toThrow(
    'Network request failed',
  );
});

test('answers 503 while refusing', async () => {
  installSimulatedNetwork(SERVER_URL).setState('refusing');

  expect((await fetch(`${SERVER_URL}/health`)).status).toBe(503);
});

test('rejects a slow request when its caller aborts', async () => {
  installSimulatedNetwork(SERVER_URL).setState('slow');
  const controller = new AbortController();

  const response = fetch(`${SERVER_URL}/health`, { signal: controller.signal });
  controller.abort();

  await expect(response).rejects.toThrow('Request aborted');
});

test('leaves requests to other hosts alone', async () => {
  installSimulatedNetwork(SERVER_URL).setState('offline');

  expect((await fetch('https://metro.example/cities.tsv')).ok).toBe(true);
});
