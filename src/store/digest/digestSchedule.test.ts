import { createMemoryCloud } from '../../../dev/fakes/fakeCloud';
import { buildTitle, TEST_TODAY } from '../../../test/builders';
import {
  createTestSession,
  loadViewerSession,
} from '../../../test/createTestSession';
import {
  enableDigest,
  prepareNotifications,
} from '../../../test/notifications';
import {
  createConnectedDevice,
  createDevice,
  TEST_CONNECTION,
} from '../../../test/sync/testDevice';
import { DAY_MS, HOUR_MS } from '../../constants/time';
import { getWeekday } from '../../utils/calendarDate';
import { updateProfile } from '../profile/viewer';
import { eraseAllData } from '../session/sessionManager';
import { loadDigestHistory } from './digestContent';
import { digestSetting } from './digestSettings';

const titles = ['Alien', 'Jaws', 'Heat'].map(name => buildTitle({ name }));

async function createSubscriber(fields?, testSession?) {
  const app = testSession ?? (await createTestSession({ titles }));
  await enableDigest(app, fields);
  const notifications = await prepareNotifications(app);
  await notifications.runTask();
  return { ...app, ...notifications };
}

async function loadHistoryDates({ session }, today) {
  return (await loadDigestHistory(session, today)).map(({ date }) => date);
}

test('schedules 30 days at the chosen time', async () => {
  const app = await createSubscriber({ hour: 20, minute: 30 });

  expect(app.getPending().map(({ timestamp }) => timestamp)).toEqual(
    Array.from({ length: 30 }, (_, dayCount) =>
      new Date(2026, 10, 26 + dayCount, 20, 30).getTime(),
    ),
  );
});

test('schedules only Mondays, Wednesdays and Fridays for thrice weekly', async () => {
  const app = await createSubscriber({ frequency: 'thriceWeekly' });

  expect(
    new Set(app.getPending().map(({ target }) => getWeekday(target.date))),
  ).toEqual(new Set(['monday', 'wednesday', 'friday']));
});

test('starts tomorrow when the chosen time has passed', async () => {
  const app = await createSubscriber({ hour: 17 });

  expect(app.getPending()[0].target.date).toBe('2026-11-27');
});

test('names the anniversary and never the pick', async () => {
  const [{ body }] = (await createSubscriber()).getPending();

  expect(body).toContain('Heat has an anniversary');
  expect(body).not.toContain('Alien');
});

test('notifies every day while the app stays closed for two weeks', async () => {
  const app = await createSubscriber();

  app.setClock('2026-12-10', 18);

  expect(app.getDelivered()).toHaveLength(14);
});

test('extends the schedule on a background refresh', async () => {
  const app = await createSubscriber();

  app.setClock('2026-12-10', 18);
  await app.runTask();

  expect(app.getPending().at(-1).target.date).toBe('2027-01-08');
});

test('sends one notification a date when the time moves later after delivery', async () => {
  const app = await createSubscriber();
  app.setClock(TEST_TODAY, 19, 5);

  await enableDigest(app, { hour: 21 });
  await app.runTask();
  app.setClock(TEST_TODAY, 23);

  expect(app.getDelivered()).toHaveLength(1);
});

test('applies a new time while offline', async () => {
  const app = await createSubscriber();
  app.services.catalogueData.isReachable = false;

  await enableDigest(app, { hour: 21 });
  await app.runTask();

  expect(new Date(app.getPending()[0].timestamp).getHours()).toBe(21);
});

test('keeps the stored schedule when a refresh fails', async () => {
  const app = await createSubscriber();
  app.services.catalogueData.isReachable = false;
  app.setClock('2026-11-27', 12);

  await expect(app.runTask()).rejects.toThrow('isReachable');

  expect(app.getPending()).toHaveLength(29);
});

test('schedules nothing when no digest could be fetched', async () => {
  const app = await createTestSession({ titles });
  await enableDigest(app);
  const { runTask, getPending } = await prepareNotifications(app);
  app.services.catalogueData.isReachable = false;

  await expect(runTask()).rejects.toThrow('isReachable');

  expect(getPending()).toEqual([]);
});

test('cancels the schedule when the digest is turned off', async () => {
  const app = await createSubscriber();

  await enableDigest(app, { frequency: 'off' });
  await app.runTask();

  expect(app.getPending()).toEqual([]);
});

describe('when Premium expires', () => {
  let app;

  beforeEach(async () => {
    app = await createSubscriber();
    app.setClock('2026-11-27', 20);
    app.services.billing.setState('expired');
    await app.runTask();
  });

  test('cancels the schedule', () => {
    expect(app.getPending()).toEqual([]);
  });

  test('keeps the delivered digests and adds no more', async () => {
    expect(await loadHistoryDates(app, '2026-12-25')).toEqual([
      '2026-11-27',
      '2026-11-26',
    ]);
  });
});

test('ends the schedule with a subscription that will not renew', async () => {
  const app = await createSubscriber();
  app.setClock('2026-12-20', 12);

  await app.services.billing.openSubscriptionManagement();
  await app.runTask();

  expect(app.getPending().at(-1).target.date).toBe('2026-12-25');
});

test('removes pending and delivered notifications after an erase', async () => {
  const app = await createSubscriber();
  app.setClock('2026-11-27', 12);

  await eraseAllData(app.session);
  await app.runTask();

  expect([...app.getPending(), ...app.getDelivered()]).toEqual([]);
});

describe('with sync on', () => {
  let cloud, deviceA, deviceB;

  beforeEach(async () => {
    cloud = createMemoryCloud();
    deviceA = await createConnectedDevice(cloud);
    deviceB = await createSubscriber(
      {},
      await createConnectedDevice(cloud, { titles }),
    );
  });

  test('cancels the schedule after an erase on another device', async () => {
    await deviceA.eraseAllData();

    await deviceB.runTask();

    expect(deviceB.getPending()).toEqual([]);
  });

  test('clears the digest when the other device has also started again', async () => {
    await deviceA.eraseAllData();
    const deviceC = await createConnectedDevice(cloud, { profile: null });
    deviceC.setClockOffset(DAY_MS);
    await updateProfile(deviceC.session, () => ({ firstName: 'Noor' }));
    await deviceC.engine.runSync();
    deviceB.setClockOffset(2 * DAY_MS + HOUR_MS);

    await deviceB.runTask();

    expect(deviceB.getProfile().firstName).toBe('Noor');
    const session = await loadViewerSession(deviceB.services);
    expect(session.settings.getValue(digestSetting).frequency).toBe('off');
    expect(await loadHistoryDates({ session }, '2026-11-27')).toEqual([]);
  });
});

test('keeps the schedule on joining a cloud that was erased earlier', async () => {
  const cloud = createMemoryCloud();
  await (await createConnectedDevice(cloud)).eraseAllData();
  const app = await createSubscriber({}, await createDevice(cloud, { titles }));

  await app.engine.connectCloud(TEST_CONNECTION);
  await app.runTask();

  expect(app.getPending()).toHaveLength(30);
});
