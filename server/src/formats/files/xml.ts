import { formatMegabytes, IMPORT_LIMITS } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';
import { SaxesParser } from 'saxes';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** The element's own text, without that of its children. */
  text: string;
}

interface XmlSelection {
  names: string[];
  /** Descendants that are dropped as they are read. They do not count towards `maxLength`. */
  ignoredNames?: string[];
  /** The greatest length of one element's source. */
  maxLength?: number;
}

export function findChild(element: XmlElement, name: string): XmlElement | undefined {
  return element.children.find((child) => child.name === name);
}

/** Streams the elements with the given names. The parser expands no custom entity and fetches nothing. */
export async function* readXmlElements(
  texts: AsyncIterable<string>,
  { names, ignoredNames = [], maxLength = IMPORT_LIMITS.rowBytes }: XmlSelection,
): AsyncGenerator<XmlElement> {
  const parser = new SaxesParser();
  /** The open elements, with null for those outside the selection. */
  const stack: (XmlElement | null)[] = [];
  const completed: XmlElement[] = [];
  let pendingLength = 0;
  let hasStarted = false;

  function appendText(text: string): void {
    const element = stack.at(-1);
    if (element) element.text += text;
  }
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name: qualifiedName, attributes }) => {
    if (stack.length >= IMPORT_LIMITS.nestingDepth)
      throw new Problem('invalid', `The XML is nested more than ${IMPORT_LIMITS.nestingDepth} levels deep.`);
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const parent = stack.at(-1);
    const isSelected = parent ? !ignoredNames.includes(name) : names.includes(name);
    const element = isSelected ? { name, attributes, children: [], text: '' } : null;
    if (element) parent?.children.push(element);
    stack.push(element);
  });
  parser.on('closetag', () => {
    const element = stack.pop();
    if (element && stack.at(-1)) return;
    pendingLength = 0;
    if (element) completed.push(element);
  });
  parser.on('error', ({ message }) => {
    throw new Problem(
      'invalid',
      `The file is damaged or incomplete XML, at line and column ${message.slice(0, 200)}`,
    );
  });

  for await (const text of texts) {
    // White space before the XML declaration is invalid, but common and harmless.
    parser.write(hasStarted ? text : text.trimStart());
    hasStarted = true;
    pendingLength += text.length;
    if (pendingLength > maxLength)
      throw new Problem(
        'too_large',
        `One row or place in the file is larger than ${formatMegabytes(maxLength)}.`,
      );
    yield* completed.splice(0);
  }
  parser.close();
}
