import type { Clock } from './clock';

export const systemClock: Clock = { getNow: () => new Date() };
