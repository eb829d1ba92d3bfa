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
Good.",,2023-10-31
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
  'lists/watched.csv': IGNORED_CSV,
};
