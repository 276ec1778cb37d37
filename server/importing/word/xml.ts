import { SaxesParser } from 'saxes';
import { Problem } from '../../../core/contract/problems';

/** Names are without their namespace prefix, which producers choose freely. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

const MAX_DEPTH = 200;

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

export const childOf = (element: XmlElement | undefined, name: string): XmlElement | undefined =>
  element?.children.find((child) => child.name === name);

export const childrenOf = (element: XmlElement | undefined, name: string): XmlElement[] =>
  element?.children.filter((child) => child.name === name) ?? [];

export const valueOf = (element: XmlElement | undefined, name: string): string | undefined =>
  childOf(element, name)?.attributes.val;

/** Each child of a `body` goes to `onBlock` and is then forgotten, so that a long document is never held whole. */
export const parseXml = async (
  chunks: AsyncIterable<string>,
  onBlock?: (block: XmlElement) => void,
): Promise<XmlElement | undefined> => {
  const open: XmlElement[] = [{ name: '', attributes: {}, children: [], text: '' }];
  const parser = new SaxesParser({ position: false, xmlns: false });
  const addText = (text: string): void => {
    open[open.length - 1].text += text;
  };
  parser.on('opentag', (tag) => {
    const attributes: Record<string, string> = {};
    for (const name in tag.attributes) {
      attributes[localName(name)] = tag.attributes[name];
    }
    if (open.push({ name: localName(tag.name), attributes, children: [], text: '' }) > MAX_DEPTH) {
      throw new Problem('file_too_complex');
    }
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    const element = open.pop() as XmlElement;
    const parent = open[open.length - 1];
    if (onBlock && parent.name === 'body') {
      onBlock(element);
    } else {
      parent.children.push(element);
    }
  });
  for await (const chunk of chunks) {
    parser.write(chunk);
  }
  parser.close();
  return open[0].children[0];
};
