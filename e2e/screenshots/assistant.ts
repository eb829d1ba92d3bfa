import { expect } from '@playwright/test';

import type { ViewerSeed } from '../../dev/seedViewer';
import { DAY_MS } from '../../src/constants/time';
import type { AssistantReply } from '../../src/types/conversation';
import { TEST_CITY } from '../../test/builders';
import {
  askAssistant,
  getCardNames,
  getComposer,
  openAskAsSubscriber,
  sendMessage,
} from '../support/assistant';
import { captureScreen } from '../support/captureScreen';
import { getButton, goBack, pressButton } from '../support/controls';
import {
  selectFakeAssistant,
  setBillingState,
  setNetworkState,
  setNow,
} from '../support/fakes';
import { test } from '../support/fixtures';

const VIEWER: ViewerSeed = {
  city: TEST_CITY,
  watched: [{ titleId: 'parasite-2019', stars: 5 }],
};

test('ask: a conversation', async ({ device, page }) => {
  await openAskAsSubscriber(device, VIEWER);
  await expect(page.getByText('Like Parasite')).toBeVisible();
  await captureScreen(page, 'ask-empty');

  await askAssistant(page, 'I’ve got 90 minutes. Cheer me up.');
  await captureScreen(page, 'ask-conversation');

  await getButton(page, /^Watchlist: /)
    .first()
    .click();
  await getButton(page, /^Skip: /)
    .nth(1)
    .click();
  await captureScreen(page, 'ask-saved-and-skipped');
});

test('ask: what was understood', async ({ device, page }) => {
  await openAskAsSubscriber(device, VIEWER);
  const reply = await askAssistant(
    page,
    'We loved Knives Out. Something cosy with no gore, under two hours?',
  );
  await captureScreen(page, 'ask-understood');

  for (const name of await getCardNames(reply)) {
    await getButton(page, `Skip: ${name}`).dispatchEvent('click');
    await getButton(page, `Skip: ${name}`).waitFor({ state: 'hidden' });
  }
  await captureScreen(page, 'ask-all-skipped');
});

test('ask: opinions', async ({ device, page }) => {
  await openAskAsSubscriber(device, VIEWER);
  await askAssistant(page, 'Is Knives Out worth it?');
  await captureScreen(page, 'ask-opinion');
  await getButton(page, /^Watch on/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ask-opinion-end');

  await page.route('**/assistant/replies', async route => {
    const response = await route.fetch();
    const json: AssistantReply = await response.json();
    json.titles = json.titles.map(title => ({
      ...title,
      posterUrl: null,
      backdropUrl: null,
    }));
    await route.fulfill({ response, json });
  });
  await askAssistant(page, 'Is Parasite any good?');
  await captureScreen(page, 'ask-opinion-without-artwork');
  await getButton(page, 'Watched: Parasite').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ask-opinion-watched');
});

test('ask: the viewer’s lists', async ({ device, page }) => {
  await openAskAsSubscriber(device, {
    watchlist: ['alien-1979', 'paddington-2-2017', 'knives-out-2019'].map(
      titleId => ({ titleId }),
    ),
  });
  await askAssistant(page, 'Pick something funny from my watchlist');
  await captureScreen(page, 'ask-watchlist-pick');
});

test('ask: replying and failed', async ({ device, page }) => {
  await openAskAsSubscriber(device, VIEWER);
  await askAssistant(page, 'What’s the film where a man relives the same day?');
  await setNetworkState(page, 'offline');
  await sendMessage(page, 'Anything similar, but shorter?');
  await expect(page.getByText('No reply came through')).toBeVisible();
  await captureScreen(page, 'ask-failed');

  await selectFakeAssistant(page, 'no-response');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'ask-replying');
});

test('ask: replies without cards', async ({ device, page }) => {
  await openAskAsSubscriber(device, {
    ...VIEWER,
    profile: { platformIds: ['netflix'] },
  });
  await askAssistant(page, 'Who directed Parasite?');
  await askAssistant(page, 'Who directed Star Wars?');
  await captureScreen(page, 'ask-subject-links');

  await selectFakeAssistant(page, 'unverifiable');
  await askAssistant(page, 'A western');
  await captureScreen(page, 'ask-nothing-found');
});

test('ask: long names and text', async ({ device, page }) => {
  await openAskAsSubscriber(device, {
    profile: { firstName: 'Maximiliana-Wolfeschlegelsteinhausen' },
    watched: [
      {
        titleId: 'the-lord-of-the-rings-the-fellowship-of-the-ring-2001',
        stars: 5,
      },
    ],
  });
  await captureScreen(page, 'ask-long-name');

  await askAssistant(
    page,
    'Is The Phantom of the Opera at the Royal Albert Hall worth my evening?',
  );
  await getComposer(page).fill('And then the scene goes on. '.repeat(180));
  await captureScreen(page, 'ask-long-text');
});

test('ask: no platforms', async ({ device, page }) => {
  await openAskAsSubscriber(device, {
    profile: { firstName: '', platformIds: [] },
  });
  await captureScreen(page, 'ask-no-platforms');
});

test('ask: first question from Title detail', async ({ device, page }) => {
  await device.openApp({
    viewer: VIEWER,
    path: '/titles/dune-2021',
    beforeRender: () => setBillingState(page, 'active'),
  });
  await pressButton(page, /Is it worth my evening/);
  await expect(getComposer(page)).toBeVisible();
  await captureScreen(page, 'ask-first-question');
});

test('ask: conversations', async ({ device, page }) => {
  await openAskAsSubscriber(device, VIEWER);
  await pressButton(page, 'Conversations');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await captureScreen(page, 'ask-conversations-empty');

  for (const [ageDays, text] of [
    [20, 'Something like Parasite'],
    [9, 'A series to finish in a weekend'],
    [4, 'Hello'],
    [2, 'Proper old-school horror'],
    [0, 'I’ve got 90 minutes. Cheer me up.'],
  ] as const) {
    await pressButton(page, 'New conversation');
    await setNow(page, Date.now() - ageDays * DAY_MS);
    await expect(page.getByTestId('assistant-message')).toHaveCount(0);
    await askAssistant(page, text);
  }
  await goBack(page);
  await pressButton(page, 'Conversations');
  await expect(page.getByText('This week')).toBeVisible();
  await captureScreen(page, 'ask-conversations');
});
