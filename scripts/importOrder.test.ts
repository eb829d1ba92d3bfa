import { spawnSync } from 'node:child_process';

function lintSource(filePath, source) {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format=json', '--stdin', `--stdin-filename=${filePath}`],
    { input: source, encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['src/api/example.ts', '../hooks/useLibrary'],
  ['src/domain/example.ts', '../services/services'],
])('rejects an import in %s from %s', (filePath, modulePath) => {
  expect(lintSource(filePath, `export * from '${modulePath}';`)).toEqual([
    'import/no-restricted-paths',
  ]);
});

test('accepts a downward import', () => {
  expect(
    lintSource('src/hooks/example.ts', "export * from '../api/titles';"),
  ).toEqual([]);
});
