import type { Logger } from './logger';

/** React Native forwards `console` to logcat and to Apple's unified log. */
export const consoleLogger: Logger = {
  logError: (operation, error) => console.info(`${operation} failed:`, error),
};
