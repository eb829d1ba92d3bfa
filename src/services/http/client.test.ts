import { REQUEST_TIMEOUT_MS, sendRequest } from './client';

function waitForAbort(signal) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('aborted')));
  });
}

afterEach(() => jest.useRealTimers());

test('aborts a request at the timeout', async () => {
  jest.useFakeTimers();
  const request = sendRequest(waitForAbort);

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toThrow('aborted');
});

test('aborts a request when the caller aborts', async () => {
  const controller = new AbortController();
  const request = sendRequest(waitForAbort, controller.signal);

  controller.abort();

  await expect(request).rejects.toThrow('aborted');
});

test('rejects with the status of an error response', async () => {
  const request = sendRequest(async () => ({
    response: new Response(null, { status: 503 }),
  }));

  await expect(request).rejects.toMatchObject({ status: 503 });
});
