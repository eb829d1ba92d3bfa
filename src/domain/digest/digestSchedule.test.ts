import fc from 'fast-check';

import { TEST_TODAY } from '../../../test/builders';
import { HOUR_MS } from '../../constants/time';
import { addDays, toCalendarDate } from '../../utils/calendarDate';
import { getDeliveryTimestamp, planDigestNotification } from './digestSchedule';

const SETTINGS = { hour: 19, minute: 0, frequency: 'daily' } as const;
const NOTIFICATION_ID = `digest-${TEST_TODAY}`;
const LOCAL_EVENING = new Date(2026, 10, 26, 19).getTime();

/** Plans today's digest at `hour`, after it was scheduled `offsetHours` from 19:00 local time. */
function planToday({ hour, offsetHours, isPending, settings = SETTINGS }) {
  return planDigestNotification(
    {
      date: TEST_TODAY,
      picks: [],
      anniversary: { titleId: 'alien', label: '', headline: '', text: '' },
      story: null,
      requestKey: '',
      delivery: {
        timestamp: LOCAL_EVENING + offsetHours * HOUR_MS,
        timeOfDay: '19:00',
      },
    },
    {
      settings,
      dates: [TEST_TODAY],
      pendingIds: isPending ? [NOTIFICATION_ID] : [],
      now: new Date(2026, 10, 26, hour),
    },
  );
}

test('a delivery falls on its own date at the chosen local time', () => {
  fc.assert(
    fc.property(
      fc.nat(730),
      fc.integer({ min: 4, max: 23 }),
      fc.nat(59),
      (dayCount, hour, minute) => {
        const date = addDays(TEST_TODAY, dayCount);
        const time = new Date(
          getDeliveryTimestamp(date, { ...SETTINGS, hour, minute }),
        );

        expect([
          toCalendarDate(time),
          time.getHours(),
          time.getMinutes(),
        ]).toEqual([date, hour, minute]);
      },
    ),
    { seed: 6 },
  );
});

describe('after a westward flight', () => {
  test('does not repeat a notification that was delivered', () => {
    const plan = planToday({ hour: 15, offsetHours: -5, isPending: false });

    expect(plan.notification).toBeNull();
  });

  test('moves a pending notification to 19:00 local time', () => {
    const plan = planToday({ hour: 15, offsetHours: -5, isPending: true });

    expect(plan.notification?.timestamp).toBe(LOCAL_EVENING);
  });
});

test('keeps a notification that is still pending after an eastward flight', () => {
  const plan = planToday({ hour: 20, offsetHours: 5, isPending: true });

  expect(plan.notification?.id).toBe(NOTIFICATION_ID);
});

test('keeps a notification that an inexact alarm has yet to deliver', () => {
  const plan = planToday({ hour: 20, offsetHours: 0, isPending: true });

  expect(plan.notification?.id).toBe(NOTIFICATION_ID);
});

test('skips today when the viewer chooses a time that has passed', () => {
  const plan = planToday({
    hour: 18,
    offsetHours: 0,
    isPending: true,
    settings: { ...SETTINGS, hour: 17 },
  });

  expect(plan.notification).toBeNull();
});

test('schedules again a notification that the system lost before its time', () => {
  const plan = planToday({ hour: 12, offsetHours: 0, isPending: false });

  expect(plan.notification?.timestamp).toBe(LOCAL_EVENING);
});
