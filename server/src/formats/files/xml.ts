import { formatMegabytes, IMPORT_LIMITS } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';
import { getEncoding } from 'encoding-sniffer';
import { SaxesParser } from 'saxes';
import { decodeText } from './text';

/** Only the declaration counts, not a `<meta charset>` in some HTML that the document quotes. */
const SNIFFER_OPTIONS = { defaultEncoding: 'UTF-8', maxBytes: 80 };

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** The element's own text, without that of its children. */
  text: string;
}

export interface XmlSelection {
  names: string[];
  /** Elements that are dropped, with their descendants, as they are read. They count towards no limit. */
  ignoredNames?: string[];
  /** The greatest length of one element's source. */
  maxLength?: number;
  /** The most tags and attributes in one element. An empty tag takes 4 bytes of a file, but 200 of memory. */
  maxNodeCount?: number;
}

export function findChild(element: XmlElement, name: string): XmlElement | undefined {
  return element.children.find((child) => child.name === name);
}

/** Builds the selected elements from a parser's events, and refuses one as soon as it passes a limit. */
class ElementCollector {
  readonly completed: XmlElement[] = [];
  /** The open elements, with null for those outside the selection. */
  readonly #stack: (XmlElement | null)[] = [];
  #ignoredDepth = 0;
  #pendingLength = 0;
  #nodeCount = 0;
  #attributeCount = 0;

  constructor(private readonly selection: Required<XmlSelection>) {}

  countSource(length: number): void {
    const { maxLength } = this.selection;
    this.#pendingLength += length;
    if (this.#pendingLength > maxLength)
      throw new Problem(
        'too_large',
        `One row or place in the file is larger than ${formatMegabytes(maxLength)}.`,
      );
  }

  countAttribute(): void {
    this.#attributeCount += 1;
    this.#assertNodeCount();
  }

  openElement(qualifiedName: string, attributes: XmlElement['attributes']): void {
    if (this.#stack.length >= IMPORT_LIMITS.nestingDepth)
      throw new Problem('invalid', `The XML is nested more than ${IMPORT_LIMITS.nestingDepth} levels deep.`);
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (this.#ignoredDepth > 0 || this.selection.ignoredNames.includes(name)) this.#ignoredDepth += 1;
    const parent = this.#stack.at(-1);
    const isSelected = this.#ignoredDepth === 0 && (Boolean(parent) || this.selection.names.includes(name));
    const element = isSelected ? { name, attributes, children: [], text: '' } : null;
    if (element) {
      parent?.children.push(element);
      this.#nodeCount += 1 + this.#attributeCount;
    }
    this.#attributeCount = 0;
    this.#stack.push(element);
    this.#assertNodeCount();
  }

  appendText(text: string): void {
    const element = this.#stack.at(-1);
    if (element) element.text += text;
  }

  closeElement(): void {
    const element = this.#stack.pop();
    if (this.#ignoredDepth > 0) this.#ignoredDepth -= 1;
    if (element && this.#stack.at(-1)) return;
    this.#pendingLength = 0;
    if (!element) return;
    this.#nodeCount = 0;
    this.completed.push(element);
  }

  #assertNodeCount(): void {
    const { maxNodeCount } = this.selection;
    if (this.#nodeCount + this.#attributeCount > maxNodeCount)
      throw new Problem(
        'too_large',
        `One part of the file has more than ${maxNodeCount.toLocaleString('en')} XML tags and attributes.`,
      );
  }
}

/** Streams the elements with the given names. The parser expands no custom entity and fetches nothing. */
export async function* readXmlElements(
  blocks: AsyncIterable<Buffer>,
  selection: XmlSelection,
): AsyncGenerator<XmlElement> {
  const collector = new ElementCollector({
    ignoredNames: [],
    maxLength: IMPORT_LIMITS.rowBytes,
    maxNodeCount: IMPORT_LIMITS.rowNodes,
    ...selection,
  });
  const parser = new SaxesParser();
  parser.on('attribute', () => collector.countAttribute());
  parser.on('opentag', ({ name, attributes }) => collector.openElement(name, attributes));
  parser.on('text', (text) => collector.appendText(text));
  parser.on('cdata', (text) => collector.appendText(text));
  parser.on('closetag', () => collector.closeElement());
  parser.on('error', ({ message }) => {
    throw new Problem(
      'invalid',
      `The file is damaged or incomplete XML, at line and column ${message.slice(0, 200)}`,
    );
  });

  let hasStarted = false;
  for await (const text of decodeText(blocks, (firstBlock) => getEncoding(firstBlock, SNIFFER_OPTIONS))) {
    // White space before the XML declaration is invalid, but common and harmless.
    parser.write(hasStarted ? text : text.trimStart());
    hasStarted = true;
    collector.countSource(text.length);
    yield* collector.completed.splice(0);
  }
  parser.close();
}
