import alien from './posters/alien-1979.webp';
import bladeRunner from './posters/blade-runner-1982.webp';
import casablanca from './posters/casablanca-1942.webp';
import dune from './posters/dune-2021.webp';
import jaws from './posters/jaws-1975.webp';
import knivesOut from './posters/knives-out-2019.webp';
import laLaLand from './posters/la-la-land-2016.webp';
import madMax from './posters/mad-max-fury-road-2015.webp';
import princessMononoke from './posters/princess-mononoke-1997.webp';
import stopMakingSense from './posters/stop-making-sense-1984.webp';
import grandBudapestHotel from './posters/the-grand-budapest-hotel-2014.webp';
import whiplash from './posters/whiplash-2014.webp';

/** Illustrations that ship with the app, for screens that have no titles yet. */
export const bundledPosters = {
  alien,
  bladeRunner,
  casablanca,
  dune,
  grandBudapestHotel,
  jaws,
  knivesOut,
  laLaLand,
  madMax,
  princessMononoke,
  stopMakingSense,
  whiplash,
};

export type BundledPosterName = keyof typeof bundledPosters;
