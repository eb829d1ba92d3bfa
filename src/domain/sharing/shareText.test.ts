import {
  buildAccess,
  buildOffer,
  buildPlatform,
  buildTitle,
} from '../../../test/builders';
import {
  buildListChanges,
  buildTestLibrary,
} from '../../../test/libraryChanges';
import {
  buildListShareText,
  buildTitleShareText,
  MAX_SHARED_TITLE_COUNT,
} from './shareText';

const CONTEXT = {
  access: buildAccess(),
  platforms: ['Netflix', 'MUBI', 'Apple'].map(name => buildPlatform({ name })),
};

function shareTitleWith(...offers) {
  return buildTitleShareText(
    buildTitle({ availability: offers.map(buildOffer) }),
    CONTEXT,
  );
}

function shareList(titles) {
  const [list] = buildTestLibrary(buildListChanges('Spooky', titles)).lists;
  return buildListShareText(
    { ...list, note: 'A private note' },
    id => titles.find(title => title.id === id),
    CONTEXT,
  );
}

test('names every platform that includes the title, the viewer’s first, with a link', () => {
  expect(
    shareTitleWith(
      { platformId: 'mubi', url: null },
      { platformId: 'apple', offerType: 'rent' },
      {},
    ),
  ).toBe(
    'Alien (1979)\n\nWatch on Netflix or MUBI\nhttps://netflix.example/title\n\nShared from Nightreel',
  );
});

test('names a rental only when no platform includes the title', () => {
  expect(shareTitleWith({ platformId: 'apple', offerType: 'rent' })).toContain(
    'Rent on Apple',
  );
});

test.each([{ region: 'US' }, { leavingOn: '2020-01-01' }])(
  'says nothing of an offer with %j',
  offer => {
    expect(shareTitleWith(offer)).toBe('Alien (1979)\n\nShared from Nightreel');
  },
);

test('shares no link that is not https', () => {
  expect(
    shareTitleWith({ url: 'http://netflix.example', deepLinkUrl: 'nflx://1' }),
  ).not.toContain('://');
});

test('numbers a list’s titles, unmatched ones too, without its note', () => {
  expect(shareList([buildTitle(), { id: null, name: 'Gallivant' }])).toBe(
    'Spooky\n\n1. Alien (1979) · Watch on Netflix\n2. Gallivant\n\nShared from Nightreel',
  );
});

test('says how many titles a long list leaves out', () => {
  const titles = Array.from(
    { length: MAX_SHARED_TITLE_COUNT + 7 },
    (_, index) => buildTitle({ name: `Film ${index}` }),
  );

  expect(shareList(titles)).toMatch(/\n100\. Film 99 .*\n…and 7 more\n/);
});
