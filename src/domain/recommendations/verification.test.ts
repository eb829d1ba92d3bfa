import { buildAccess, buildTitle } from '../../../test/builders';
import {
  buildProgressChange,
  buildTestLibrary,
  buildWatchedChange,
} from '../../../test/libraryChanges';
import { verifyTitle } from './verification';

const title = buildTitle();
const criteria = {
  access: buildAccess(),
  watched: new Map(),
  progress: new Map(),
  dismissed: new Map(),
};

test('accepts an unwatched title on the viewer’s platform', () => {
  expect(verifyTitle(title, criteria)).toBe(true);
});

test.each([
  [
    'in the journal with no date',
    buildTestLibrary([buildWatchedChange(title)]),
  ],
  ['in progress', buildTestLibrary([buildProgressChange(title)])],
  [
    'marked not interested',
    { dismissed: new Map([[title.id, { addedAt: 1 }]]) },
  ],
  ['skipped in the conversation', { skippedTitleIds: [title.id] }],
  [
    'on none of the viewer’s platforms',
    { access: buildAccess({ platformIds: ['hulu'] }) },
  ],
])('rejects a title that is %s', (_description, fields) => {
  expect(verifyTitle(title, { ...criteria, ...fields })).toBe(false);
});
