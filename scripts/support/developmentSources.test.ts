import { findDevelopmentSources } from './developmentSources';

describe('findDevelopmentSources', () => {
  test.each([
    '/dev/fakes/fakeBilling.ts',
    '/test/builders.ts',
    '/src/domain/offers.test.ts',
  ])('reports %s', source => {
    expect(findDevelopmentSources(['/index.js', source])).toEqual([source]);
  });

  test.each(['/src/App.tsx', '/node_modules/expo/src/dev/index.ts'])(
    'accepts %s',
    source => {
      expect(findDevelopmentSources([source])).toEqual([]);
    },
  );
});
