import { buildTitle } from '../builders';

/** The catalogue that the files in `historyFiles.ts` refer to. */
export const HISTORY_TITLES = [
  buildTitle({ name: 'Alien', year: 1979, imdbId: 'tt0078748' }),
  buildTitle({ id: 'amelie', name: 'Amélie', year: 2001 }),
  buildTitle({
    id: 'crouching-tiger',
    name: 'Crouching Tiger, Hidden Dragon',
    year: 2000,
  }),
  buildTitle({ id: 'dune-1984', name: 'Dune', year: 1984 }),
  buildTitle({
    id: 'dune-2021',
    name: 'Dune',
    year: 2021,
    imdbId: 'tt1160419',
  }),
  buildTitle({ name: 'Dune: Part Two', year: 2024 }),
  buildTitle({ name: 'Breaking Bad', year: 2008, kind: 'series' }),
  buildTitle({ id: 'fargo-film', name: 'Fargo', year: 1996 }),
  buildTitle({ id: 'fargo-series', name: 'Fargo', year: 2014, kind: 'series' }),
  buildTitle({ name: 'Jaws', year: 1975 }),
];
