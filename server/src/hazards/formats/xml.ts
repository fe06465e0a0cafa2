import { Problem } from '@safety/core/problem';
import { SaxesParser } from 'saxes';
import { truncateText } from '../../imports/incidents/fit-text';

export const MAX_XML_DEPTH = 32;
const MAX_XML_ELEMENTS = 200_000;
const MAX_ERROR_LENGTH = 120;

export interface XmlElement {
  /** Without its prefix. */
  name: string;
  namespace: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

function createElement(name: string, namespace: string, attributes: Record<string, string>): XmlElement {
  return { name, namespace, attributes, children: [], text: '' };
}

/** Returns the document node. saxes reads no DTD, so it expands only XML's five predefined entities. */
export async function parseXml(chunks: AsyncIterable<string>): Promise<XmlElement> {
  const parser = new SaxesParser({ xmlns: true });
  const document = createElement('', '', {});
  const ancestors: XmlElement[] = [];
  let current = document;
  let elementCount = 0;

  parser.on('error', ({ message }) => {
    const cause = truncateText(message.replace(/^\d+:\d+: /, ''), MAX_ERROR_LENGTH);
    throw new Problem('invalid', `The XML is damaged or cut off at line ${parser.line}: ${cause}`);
  });
  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY'))
      throw new Problem('invalid', 'The XML declares entities of its own, which are not read.');
  });
  parser.on('opentag', ({ local, uri, attributes }) => {
    elementCount += 1;
    if (elementCount > MAX_XML_ELEMENTS)
      throw new Problem('too_large', `The XML has more than ${MAX_XML_ELEMENTS} elements.`);
    if (ancestors.length >= MAX_XML_DEPTH)
      throw new Problem('too_large', `The XML is nested more than ${MAX_XML_DEPTH} levels deep.`);
    const values = Object.fromEntries(Object.values(attributes).map(({ name, value }) => [name, value]));
    const element = createElement(local, uri, values);
    current.children.push(element);
    ancestors.push(current);
    current = element;
  });
  parser.on('closetag', () => (current = ancestors.pop() ?? document));
  parser.on('text', (text) => (current.text += text));
  parser.on('cdata', (text) => (current.text += text));

  for await (const chunk of chunks) parser.write(chunk);
  parser.close();
  return document;
}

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
