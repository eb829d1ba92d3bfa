import { expect } from '@playwright/test';

import {
  askAssistant,
  getCardNames,
  getComposer,
  openAskAsSubscriber,
  sendMessage,
} from './support/assistant';
import { getButton, openTab, pressButton } from './support/controls';
import { selectFakeAssistant, setNetworkState } from './support/fakes';
import { test } from './support/fixtures';
import { saveRating } from './support/library';

async function resumeConversationAfterRestart(device) {
  await device.restartApp();
  await openTab(device.page, 'Ask');
  await pressButton(device.page, 'Conversations');
  await device.page.getByTestId('conversation-row').first().click();
}

test('check 3: a watched title never appears on a card', async ({
  device,
  page,
}) => {
  await openAskAsSubscriber(device);
  const firstReply = await askAssistant(page, 'something like Alien');
  const [closestName] = await getCardNames(firstReply);
  await pressButton(page, `Watched: ${closestName}`);
  await saveRating(page, 4);
  await getButton(page, `Skip: ${closestName}`).waitFor({ state: 'hidden' });

  await pressButton(page, 'New conversation');
  await askAssistant(page, 'something like Alien');
  await askAssistant(page, 'more');

  const cardNames = await getCardNames(page);
  expect(cardNames.length).toBeGreaterThan(3);
  expect(cardNames).not.toContain(closestName);
});

test('check 4: a skipped title stays out of the chat and the journal', async ({
  device,
  page,
}) => {
  await openAskAsSubscriber(device);
  const [skippedName] = await getCardNames(
    await askAssistant(page, 'a comedy'),
  );

  await pressButton(page, `Skip: ${skippedName}`);
  await getButton(page, `Skip: ${skippedName}`).waitFor({ state: 'hidden' });
  const secondReply = await askAssistant(page, 'more');

  expect(await getCardNames(secondReply)).toHaveLength(3);
  expect(await getCardNames(page)).not.toContain(skippedName);
  const watchedCount = await page.evaluate(async () => {
    const { library } = await window.nightreelDev.loadSession();
    return library.state.getState().watched.size;
  });
  expect(watchedCount).toBe(0);
});

test('check 11: every card fits in 90 minutes', async ({ device, page }) => {
  await openAskAsSubscriber(device);

  const reply = await askAssistant(page, "I've got 90 minutes");

  const cardTexts = await reply.getByTestId('suggestion-card').allInnerTexts();
  expect(cardTexts).toHaveLength(3);
  for (const cardText of cardTexts) {
    const [, hours = 0, minutes = 0] =
      /· (?=\d+[hm])(?:(\d+)h)?\s?(?:(\d+)m)?$/m.exec(cardText);
    expect(hours * 60 + Number(minutes), cardText).toBeLessThanOrEqual(90);
  }
});

test('unverifiable titles are dropped silently, after exactly one re-ask', async ({
  device,
  page,
}) => {
  await openAskAsSubscriber(device);
  await selectFakeAssistant(page, 'unverifiable');

  const reply = await askAssistant(page, 'a comedy');

  await expect(reply).toContainText('nothing fitting');
  expect(await getCardNames(page)).toEqual([]);
  expect(
    await page.evaluate(
      () => window.nightreelDev.switches.assistant.fake.requests.length,
    ),
  ).toBe(2);
});

test('an opinion of a watched title has no Watch button', async ({
  device,
  page,
}) => {
  await openAskAsSubscriber(device, { watched: [{ titleId: 'tenet-2020' }] });

  const reply = await askAssistant(page, 'is Tenet worth it?');

  await expect(
    reply.getByText('You’ve seen it', { exact: true }),
  ).toBeVisible();
  await expect(reply.getByRole('button', { name: /^Watch on/ })).toHaveCount(0);
});

test('a removed chip lifts its limit and keeps the others', async ({
  device,
  page,
}) => {
  await openAskAsSubscriber(device);
  await askAssistant(page, 'a horror film from the 1970s');

  await pressButton(page, 'Drop 1970s');

  const reply = page.getByTestId('assistant-message').nth(1);
  await expect(
    reply.getByRole('button', { name: 'Drop Horror' }),
  ).toBeVisible();
  await expect(getButton(page, 'Drop 1970s')).toHaveCount(0);
  expect(await getCardNames(reply)).toHaveLength(3);
});

test('a pick comes from the watchlist and respects a content limit', async ({
  device,
  page,
}) => {
  await openAskAsSubscriber(device, {
    watchlist: [{ titleId: 'alien-1979' }, { titleId: 'paddington-2-2017' }],
  });

  const reply = await askAssistant(
    page,
    'pick something from my watchlist, no gore',
  );

  expect(await getCardNames(reply)).toEqual(['Paddington 2']);
});

test('“save the second one” adds that card to the watchlist', async ({
  device,
  page,
}) => {
  await openAskAsSubscriber(device);
  const [, secondName] = await getCardNames(
    await askAssistant(page, 'a comedy'),
  );

  await askAssistant(page, 'add the second one to my watchlist');

  await expect(getButton(page, `Saved: ${secondName}`)).toBeVisible();
});

test('Retry answers a message that timed out', async ({ device, page }) => {
  await openAskAsSubscriber(device);
  await setNetworkState(page, 'slow');
  await sendMessage(page, 'a comedy');
  await page.getByText('No reply came through').waitFor();

  await setNetworkState(page, 'online');
  await pressButton(page, 'Retry');

  await expect(page.getByTestId('suggestion-card')).toHaveCount(3);
});

test('closing the app mid-send leaves the message failed', async ({
  device,
  page,
}) => {
  await openAskAsSubscriber(device);
  await selectFakeAssistant(page, 'no-response');
  await sendMessage(page, 'a comedy');
  await page.getByText('Checking your platforms').waitFor();

  await resumeConversationAfterRestart(device);

  await expect(getButton(page, 'Retry')).toBeEnabled();
});

async function skipCardAndRestart(device) {
  const { page } = device;
  await openAskAsSubscriber(device);
  const [skippedName, ...keptNames] = await getCardNames(
    await askAssistant(page, 'a horror film'),
  );
  await pressButton(page, `Skip: ${skippedName}`);
  await page.getByText('Skipped for this chat').waitFor();
  await resumeConversationAfterRestart(device);
  return { skippedName, keptNames };
}

test('a resumed conversation shows the cards that were not skipped', async ({
  device,
  page,
}) => {
  const { keptNames } = await skipCardAndRestart(device);

  await expect.poll(() => getCardNames(page)).toEqual(keptNames);
});

test('a resumed conversation keeps its request and skips', async ({
  device,
  page,
}) => {
  const { skippedName } = await skipCardAndRestart(device);
  await page.getByTestId('assistant-message').waitFor();

  const responsePromise = page.waitForResponse('**/assistant/replies');
  await askAssistant(page, 'more');

  const { titles } = await (await responsePromise).json();
  expect(titles.length).toBeGreaterThan(0);
  expect(titles.filter(title => !title.genres.includes('horror'))).toEqual([]);
  expect(titles.map(title => title.name)).not.toContain(skippedName);
});

test('the reply is scrolled to its start', async ({ device, page }) => {
  await openAskAsSubscriber(device);
  await askAssistant(page, 'a comedy');

  const reply = await askAssistant(page, 'something a little older');

  await expect(page.getByText('something a little older')).toBeInViewport();
  await expect(reply.getByTestId('suggestion-card').first()).toBeInViewport({
    ratio: 1,
  });
  await expect(getComposer(page)).toBeInViewport({ ratio: 1 });
});

test('the scene prompt leads to naming a film', async ({ device, page }) => {
  await openAskAsSubscriber(device);
  await pressButton(page, 'Name a film from one scene');
  await page.getByTestId('assistant-message').waitFor();

  const reply = await askAssistant(page, 'a weatherman relives the same day');

  await expect(reply).toContainText('Groundhog Day');
});
