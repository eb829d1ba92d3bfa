import { TEST_TODAY } from '../../../test/builders';
import { buildConversationList } from './conversationList';

function getLabels(...activityTimes) {
  const summaries = activityTimes.map((time, index) => ({
    id: String(index),
    originalRequest: 'A comedy',
    updatedAt: new Date(time).getTime(),
    titleIds: [],
  }));
  return buildConversationList(summaries, TEST_TODAY).map(item =>
    item.type === 'heading' ? `# ${item.key}` : item.dateLabel,
  );
}

test('names the last seven days and dates the rest', () => {
  expect(
    getLabels(
      '2026-11-26T00:05',
      '2026-11-25T23:55',
      '2026-11-20T12:00',
      '2026-11-19T12:00',
      '2025-11-03T12:00',
    ),
  ).toEqual([
    '# This week',
    'Today',
    'Yesterday',
    'Friday',
    '# Earlier',
    '19 Nov',
    '3 Nov 2025',
  ]);
});

test('gives an empty section no heading', () => {
  expect(getLabels('2026-11-03T12:00')).toEqual(['# Earlier', '3 Nov']);
});
