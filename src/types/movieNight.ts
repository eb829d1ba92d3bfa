import * as v from 'valibot';

import { MAX_FIRST_NAME_LENGTH } from './records';

const titleIdsSchema = v.array(v.string());

const playerNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Add a name, so we know whose turn it is.'),
  v.maxLength(MAX_FIRST_NAME_LENGTH),
);

export const playersFormSchema = v.pipe(
  v.object({ firstPlayer: playerNameSchema, secondPlayer: playerNameSchema }),
  v.forward(
    v.check(
      ({ firstPlayer, secondPlayer }) =>
        firstPlayer.toLowerCase() !== secondPlayer.toLowerCase(),
      'Use two different names.',
    ),
    ['secondPlayer'],
  ),
);

const choiceSchema = v.object({
  player: v.picklist([0, 1]),
  titleId: v.string(),
  accepted: v.boolean(),
});

/** The titles themselves are in the title repository. */
export const movieNightSchema = v.object({
  playerNames: v.tuple([playerNameSchema, playerNameSchema]),
  seed: v.number(),
  batches: v.array(titleIdsSchema),
  /** Fetched but not dealt, best first. The next batch uses them when offline. */
  reserveTitleIds: titleIdsSchema,
  choices: v.array(choiceSchema),
  /** The matches after which the players kept playing. */
  continuedMatchIds: titleIdsSchema,
});

export type MovieNight = v.InferOutput<typeof movieNightSchema>;
export type MovieNightChoice = v.InferOutput<typeof choiceSchema>;
/** An index into `playerNames`. */
export type Player = MovieNightChoice['player'];
