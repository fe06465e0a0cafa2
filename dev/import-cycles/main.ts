import { dirname } from 'node:path';
import { cruise } from 'dependency-cruiser';
import { invariant } from 'es-toolkit';
import { findImportCycles } from './find-cycles';

const SOURCE_DIRECTORIES = ['core/src', 'client/src', 'server/src', 'phone/src', 'console/src'];
/** These derive union types from the features that they list, which the features need in turn. */
const TYPE_REGISTRIES = ['core/src/records.ts', 'core/src/alert-kinds.ts'];

function mayShareTypes(from: string, to: string): boolean {
  return dirname(from) === dirname(to) || TYPE_REGISTRIES.includes(to);
}

const { output } = await cruise(SOURCE_DIRECTORIES, {
  includeOnly: SOURCE_DIRECTORIES.map((path) => `^${path}/`),
  tsPreCompilationDeps: true,
});
invariant(typeof output !== 'string', 'dependency-cruiser returned a report instead of a module graph');

const imports = output.modules.flatMap(({ source, dependencies }) =>
  dependencies
    .filter(
      ({ resolved, dependencyTypes }) =>
        !(dependencyTypes.includes('type-only') && mayShareTypes(source, resolved)),
    )
    .map(({ resolved }) => ({ from: source, to: resolved })),
);
const cycles = findImportCycles(imports);
for (const cycle of cycles)
  console.error(['Import cycle:', ...cycle.map(({ from, to }) => `  ${from} -> ${to}`)].join('\n'));
console.log(`${imports.length} imports checked, ${cycles.length} cycles`);
process.exitCode = cycles.length > 0 ? 1 : 0;
