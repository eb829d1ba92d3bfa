import { strToU8, zipSync } from 'fflate';

export const WATCHED_CSV = `Date,Name,Year,Letterboxd URI
2024-03-01,Alien,1979,https://boxd.it/a1
2024-03-02,Amélie,2001,https://boxd.it/a2
2024-03-03,"Crouching Tiger, Hidden Dragon",2000,https://boxd.it/a3
2024-03-04,The Lantern Keeper,2019,https://boxd.it/a4
`;

const WATCHLIST_CSV = `Date,Name,Year,Letterboxd URI
2024-04-01,Dune,2021,https://boxd.it/b1
2024-04-02,Alien,1979,https://boxd.it/a1
`;

export const RATINGS_CSV = `Date,Name,Year,Letterboxd URI,Rating
2024-03-01,Alien,1979,https://boxd.it/a1,3.5
2024-03-02,Amélie,2001,https://boxd.it/a2,0.5
`;

export const DIARY_CSV = `Date,Name,Year,Letterboxd URI,Rating,Rewatch,Tags,Watched Date
2024-03-01,Alien,1979,https://boxd.it/c1,5,Yes,"space, cats",2023-10-31
2024-03-01,Alien,1979,https://boxd.it/c2,3,,,2021-12-15
2024-03-03,"Crouching Tiger, Hidden Dragon",2000,https://boxd.it/c3,,,,2022-01-02
`;

const REVIEWS_CSV = `Date,Name,Year,Letterboxd URI,Rating,Rewatch,Review,Tags,Watched Date
2024-03-01,Alien,1979,https://boxd.it/c1,5,Yes,"The <i>cat</i> lives.
Good.","space, cats",2023-10-31
`;

export const UNMATCHED_REVIEW_CSV = `Date,Name,Year,Letterboxd URI,Rating,Rewatch,Review,Tags,Watched Date
2024-03-01,Gallivant,1996,https://boxd.it/g1,4.5,,Salt air.,,2024-02-03
`;

export const IMDB_RATINGS_CSV = `Const,Your Rating,Date Rated,Title,Original Title,URL,Title Type,IMDb Rating,Runtime (mins),Year,Genres
tt0078748,7,2024-05-01,"Alien, le huitième passager",Alien,https://www.imdb.com/title/tt0078748,Film,8.5,117,1979,"Horror, Sci-Fi"
tt2301451,10,2024-05-02,Breaking Bad: Ozymandias,Ozymandias,https://www.imdb.com/title/tt2301451,TV Episode,10,47,2013,Drama
tt1683088,9,2024-05-03,Breaking Bad: Face Off,Face Off,https://www.imdb.com/title/tt1683088,Épisode télévisé,9.9,50,2011,Drama
`;

export const IMDB_WATCHLIST_CSV = `Position,Const,Created,Modified,Description,Title,URL,Title Type,Year,Your Rating,Date Rated
1,tt1160419,2024-01-01,2024-01-01,,Dune: Part One,https://www.imdb.com/title/tt1160419,movie,2021,,
2,tt0078748,2024-01-02,2024-01-02,,Alien,https://www.imdb.com/title/tt0078748,movie,1979,10,2024-02-02
`;

export const NETFLIX_CSV = `Title,Date
"Breaking Bad: Season 2: Grilled","6/19/25"
"Breaking Bad: Season 1: Pilot","6/2/25"
"Dune: Part Two","5/4/25"
"Dune","5/3/25"
"Harbour Lights: Limited Series: The Tide","4/1/25"
"Harbour Lights: Limited Series: The Storm","4/2/25"
": Episode 3","3/1/25"
`;

export function buildZip(files: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, text]) => [path, strToU8(text)]),
    ),
  );
}

const IGNORED_CSV = `Date,Name,Year,Letterboxd URI
2020-01-01,Jaws,1975,https://boxd.it/d1
`;

export const LETTERBOXD_FILES = {
  'profile.csv': 'Date Joined,Username\n2015-01-01,maya\n',
  'watched.csv': WATCHED_CSV,
  'watchlist.csv': WATCHLIST_CSV,
  'ratings.csv': RATINGS_CSV,
  'diary.csv': DIARY_CSV,
  'reviews.csv': REVIEWS_CSV,
  'deleted/diary.csv': IGNORED_CSV,
  'orphaned/diary.csv': IGNORED_CSV,
  'likes/films.csv': IGNORED_CSV,
  'likes/reviews.csv': 'Date,Content\n2024-01-01,https://boxd.it/e1\n',
  'lists/watched.csv': `Letterboxd list export v7
Date,Name,Tags,URL,Description
2024-01-01,Rainy Sundays,,https://boxd.it/f1,"For the sofa,

and a blanket"

Position,Name,Year,URL,Description
1,Gallivant,1996,https://boxd.it/f2,Start here
2,Alien,1979,https://boxd.it/a1,
`,
};

export const NETFLIX_ACTIVITY_CSV = `Profile Name,Start Time,Duration,Attributes,Title,Supplemental Video Type,Device Type,Bookmark,Latest Bookmark,Country
Maya,2025-06-20 12:10:00,00:50:00,,Jaws,,TV,02:04:00,02:04:00,GB (United Kingdom)
Maya,2025-06-19 12:00:00,01:14:00,,Jaws,,TV,01:14:00,Not latest view,GB (United Kingdom)
Maya,2025-06-18 12:00:00,00:47:00,,Breaking Bad: Season 2: Down (Episode 4),,TV,00:47:00,00:47:00,GB (United Kingdom)
Maya,2025-06-17 12:00:00,00:02:00,,Alien (Trailer),TRAILER,TV,00:02:00,00:02:00,GB (United Kingdom)
Maya,2025-06-17 12:05:00,00:03:10,Autoplayed: user action: None;,Alien,,TV,00:03:10,00:03:10,GB (United Kingdom)
Kids,2025-06-16 12:00:00,02:02:00,,Amélie,,TV,02:02:00,02:02:00,GB (United Kingdom)
`;

const TRAKT_ALIEN = {
  title: 'Alien',
  year: 1979,
  ids: { trakt: 1, imdb: 'tt0078748' },
};
const TRAKT_JAWS = { title: 'Jaws', year: 1975, ids: { trakt: 2, imdb: null } };
const TRAKT_SHOW = { title: 'Breaking Bad', year: 2008, ids: { trakt: 3 } };
const TRAKT_EPISODE = {
  season: 2,
  number: 3,
  title: 'Bit by a Dead Bee',
  ids: {},
};
const TRAKT_TIME = '2024-05-01T12:00:00.000Z';

export const TRAKT_FILES = Object.fromEntries(
  Object.entries({
    'watched-history-1.json': [
      { id: 1, watched_at: TRAKT_TIME, type: 'movie', movie: TRAKT_ALIEN },
      {
        id: 2,
        watched_at: '2020-02-02T12:00:00.000Z',
        type: 'movie',
        movie: TRAKT_ALIEN,
      },
      {
        id: 3,
        watched_at: TRAKT_TIME,
        type: 'episode',
        show: TRAKT_SHOW,
        episode: TRAKT_EPISODE,
      },
    ],
    'watched-movies.json': [
      { plays: 2, last_watched_at: TRAKT_TIME, movie: TRAKT_ALIEN },
    ],
    'ratings-movies.json': [
      { rated_at: TRAKT_TIME, rating: 9, type: 'movie', movie: TRAKT_ALIEN },
    ],
    'ratings-episodes.json': [
      {
        rated_at: TRAKT_TIME,
        rating: 8,
        show: TRAKT_SHOW,
        episode: TRAKT_EPISODE,
      },
    ],
    'lists-watchlist.json': [
      { listed_at: TRAKT_TIME, type: 'movie', movie: TRAKT_JAWS },
    ],
    'lists-list-42-sea-films.json': [
      { listed_at: TRAKT_TIME, notes: 'The boat', movie: TRAKT_JAWS },
    ],
    'user-profile.json': { username: 'maya' },
  }).map(([path, content]) => [path, JSON.stringify(content)]),
);

export const TV_TIME_FILES = {
  'tracking-prod-records-v2.csv': `key,s_id,series_name,is_for_later,season_number,episode_number,created_at
watch-episode-1-1,1,Breaking Bad,,3,7,2024-05-01 12:00:00
watch-episode-1-2,1,Breaking Bad,,0,9,2024-05-02 12:00:00
user-series-1,1,Breaking Bad,false,,,2024-01-01 12:00:00
user-series-2,2,Fargo,true,,,2024-01-01 12:00:00
tracking-stats,,,,,,
`,
  'tracking-prod-records.csv': `uuid,type,entity_type,movie_name,series_name,release_date,created_at
a,watch,movie,Dune,,2021-10-22 00:00:00,2022-03-04 12:00:00
a,follow,movie,Dune,,2021-10-22 00:00:00,2022-03-01 12:00:00
b,towatch,movie,Jaws,,0001-01-01 00:00:00,2022-03-05 12:00:00
`,
  'user.csv': 'id\n1\n',
};
