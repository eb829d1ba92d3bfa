export const ADD_ALERT_SEASON_COUNT = `
  ALTER TABLE alert_states ADD COLUMN season_count INTEGER;
`;
