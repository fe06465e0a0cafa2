import type { XmlElement } from '../../formats/files/xml';

/** The descendants of `element` along `path`, in any namespace. */
export function selectElements(element: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (parents, name) => parents.flatMap(({ children }) => children.filter((child) => child.name === name)),
    [element],
  );
}

/** Trimmed, and without the empty ones. */
export function selectTexts(element: XmlElement, ...path: string[]): string[] {
  return selectElements(element, ...path)
    .map(({ text }) => text.trim())
    .filter(Boolean);
}

/** The first non-empty text of each child, by name, as input for a schema. */
export function readChildTexts({ children }: XmlElement): Record<string, string> {
  const pairs = children.map(({ name, text }) => [name, text.trim()] as const);
  return Object.fromEntries(pairs.filter(([, text]) => text).reverse());
}
