/** Indexed by `Player`. */
export const PLAYER_COLORS = ['playerOne', 'playerTwo'] as const;
