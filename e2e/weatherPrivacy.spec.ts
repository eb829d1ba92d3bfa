import { expect } from '@playwright/test';

import { askAssistant } from './support/assistant';
import { openTab, pressButton } from './support/controls';
import { test } from './support/fixtures';

/** Ten minutes after the reports in fixtures/metars.csv, which are model-written. */
const FIXTURE_TIME = '2026-03-20T18:00:00Z';
/** Stockport is at 53.41, -2.16, and its nearest station is EGCC at 53.35, -2.28. */
const LOCATION_PATTERN = /stockport|egcc|53\.[34]|-2\.[123]/i;

function recordRequests(page) {
  const requests = [];
  page.context().on('request', request =>
    requests.push({
      url: request.url(),
      method: request.method(),
      headers: request.headers(),
      body: request.postData(),
    }),
  );
  page.on('websocket', socket => {
    const url = socket.url().replace(/^ws/, 'http');
    requests.push({ url });
    socket.on('framesent', ({ payload }) =>
      requests.push({ url, body: String(payload) }),
    );
  });
  return requests;
}

async function completeOnboardingInStockport(page) {
  await pressButton(page, 'Get started');
  await page.getByRole('checkbox', { name: 'Netflix' }).click();
  await pressButton(page, 'Continue');
  await page.getByLabel('Type your city').pressSequentially('Stockport');
  await pressButton(page, 'Stockport, England');
  await pressButton(page, 'Continue');
  await pressButton(page, /^Skip/);
}

/** The preview's code, fonts and city list, which a phone has in its bundle, and Metro's sockets. */
function isBundleRequest({ url, method }) {
  const { origin } = new URL(url);
  return method !== 'POST' && origin === process.env.E2E_PREVIEW_URL;
}

test('from onboarding to a chat, the weather is sent and the city is not', async ({
  device,
  page,
}) => {
  const requests = recordRequests(page);
  await device.openApp({
    beforeRender: () =>
      page.evaluate(time => {
        window.nightreelDev.services.clock.setNow(new Date(time));
        window.nightreelDev.switches.weather.setMode('server');
      }, FIXTURE_TIME),
  });

  await completeOnboardingInStockport(page);
  await openTab(page, 'Ask');
  await pressButton(page, 'Start 7-day free trial');
  await page.getByText('friday · rain, 12°C').waitFor();
  await askAssistant(page, 'something for tonight');

  const serverUrl = await page.evaluate(
    () => window.nightreelDev.services.serverUrl,
  );
  const appRequests = requests.filter(request => !isBundleRequest(request));
  const chatRequest = appRequests.find(
    ({ url, body }) => body && url.endsWith('/assistant/replies'),
  );
  expect(JSON.parse(chatRequest.body).context.weather).toBe('rain, 12°C');
  expect(appRequests.map(({ url }) => url)).toContain(
    `${serverUrl}/api/v1/weather/observations`,
  );
  expect(
    requests.filter(request => LOCATION_PATTERN.test(JSON.stringify(request))),
  ).toEqual([]);
  expect(
    appRequests.filter(({ url }) => new URL(url).origin !== serverUrl),
  ).toEqual([]);
});
