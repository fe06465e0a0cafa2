import { alg, Graph } from '@dagrejs/graphlib';

export interface Import {
  from: string;
  to: string;
}

/** The two siblings, files or directories, that hold the ends of an import. */
function getSiblings({ from, to }: Import): [string, string] {
  const [fromParts, toParts] = [from.split('/'), to.split('/')];
  const length = fromParts.findIndex((part, index) => part !== toParts[index]) + 1;
  return [fromParts.slice(0, length).join('/'), toParts.slice(0, length).join('/')];
}

/** For each group of siblings that import each other, at any depth, the imports between them. */
export function findImportCycles(imports: Import[]): Import[][] {
  const graph = new Graph();
  for (const [from, to] of imports.map(getSiblings)) graph.setEdge(from, to);
  return alg
    .findCycles(graph)
    .map((members) => imports.filter((edge) => getSiblings(edge).every((path) => members.includes(path))));
}
