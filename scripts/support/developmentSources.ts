const DEVELOPMENT_DIRECTORY = /^\/(benchmarks|dev|e2e|scripts|test)\//;
const TEST_FILE = /^\/(modules|src)\/.*\.test\.tsx?$/;

/** `sources` holds a source map's paths, which Metro roots at the repository. */
export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter(
    source => DEVELOPMENT_DIRECTORY.test(source) || TEST_FILE.test(source),
  );
}
