import { expect, test } from 'vitest';
import { findImportCycles } from '../../dev/import-cycles/find-cycles';

test('two directories that import each other through different files are a cycle', () => {
  const imports = [
    { from: 'src/a/one/x.ts', to: 'src/b/y.ts' },
    { from: 'src/b/two/z.ts', to: 'src/a/w.ts' },
  ];

  expect(findImportCycles(imports)).toEqual([imports]);
});

test('a registry above a feature and a definition below it are no cycle', () => {
  const imports = [
    { from: 'src/registry.ts', to: 'src/a/x.ts' },
    { from: 'src/a/x.ts', to: 'src/definition.ts' },
  ];

  expect(findImportCycles(imports)).toEqual([]);
});
