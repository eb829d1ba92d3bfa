import { buildTitle, TEST_TODAY } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import {
  buildProgressChange,
  buildWatchlistChange,
} from '../../../test/libraryChanges';
import { prepareNotifications } from '../../../test/notifications';
import { addDays } from '../../utils/calendarDate';
import { updateAlertBaselines } from './alerts';

const dark = buildTitle({ name: 'Dark', kind: 'series', seasons: 2 });

function buildFollowChange(alertOn) {
  return buildProgressChange(dark, { season: 3, number: 0 }, null, { alertOn });
}

async function createViewer(change = buildFollowChange(true)) {
  const app = await createTestSession({ titles: [dark], library: [change] });
  const notifications = await prepareNotifications(app);
  await app.session.titleRepository.saveTitles([dark], 'GB');
  await updateAlertBaselines(app.session);
  let dayCount = 0;
  return {
    ...app,
    getDelivered: notifications.getDelivered,
    checkNextDay(titleFields) {
      app.services.catalogueData.titles = [{ ...dark, ...titleFields }];
      dayCount += 1;
      notifications.setClock(addDays(TEST_TODAY, dayCount), 18);
      return notifications.runTask();
    },
  };
}

test.each([
  ['followed', buildFollowChange(true)],
  ['watchlist', buildWatchlistChange(dark, 1, true)],
])('announces a new season of a %s series', async (_name, change) => {
  const app = await createViewer(change);

  await app.checkNextDay({ seasons: 3 });

  expect(app.getDelivered()).toMatchObject([
    {
      title: 'Dark has a new season',
      body: 'Season 3 is out. The series is on Netflix.',
      target: { screen: 'TitleDetail', titleId: 'dark' },
    },
  ]);
});

test('announces nothing while the alert is off', async () => {
  const app = await createViewer(buildFollowChange(false));

  await app.checkNextDay({ seasons: 3 });

  expect(app.getDelivered()).toEqual([]);
});

test('announces a season once when the feed withdraws and restores it', async () => {
  const app = await createViewer();

  for (const seasons of [3, 2, null, 3]) {
    await app.checkNextDay({ seasons });
  }

  expect(app.getDelivered()).toHaveLength(1);
});

test('announces a season at the check after a simultaneous departure', async () => {
  const app = await createViewer();

  await app.checkNextDay({ seasons: 3, availability: [] });
  await app.checkNextDay({ seasons: 3, availability: [] });

  expect(
    app
      .getDelivered()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Dark has a new season', 'Dark has left your platforms']);
});
