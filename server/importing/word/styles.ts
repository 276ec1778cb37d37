import { isOn, readParagraphFormat, readRunFormat, type ParagraphFormat, type RunFormat } from './formats';
import { childOf, childrenOf, valueOf, type XmlElement } from './xml';

interface Style {
  id?: string;
  /** Missing for the default style. */
  name?: string;
  run: RunFormat;
  paragraph: ParagraphFormat;
}

export interface Styles {
  defaults: Style;
  /** With all that it inherits, but for the document's defaults. An unknown id gives the default paragraph style. */
  paragraphStyle(id: string | undefined): Style;
  characterStyle(id: string | undefined): RunFormat;
  /** What a table's style does to the text in its first column, which is where labels stand. */
  firstColumnStyle(id: string | undefined): RunFormat;
}

const MAX_NAME_CHARS = 100;
const NO_STYLE: Style = { run: {}, paragraph: {} };

const isDefault = ({ attributes }: XmlElement): boolean => attributes.default !== undefined && isOn(attributes.default);

export const readStyles = (root: XmlElement | undefined): Styles => {
  const elements = new Map(childrenOf(root, 'style').map((style) => [style.attributes.styleId, style]));
  const defaultId =
    [...elements.values()].find((style) => style.attributes.type === 'paragraph' && isDefault(style))?.attributes
      .styleId ?? 'Normal';
  const resolved = new Map<string, Style>();

  const resolve = (id = ''): Style => {
    const element = elements.get(id);
    if (element && !resolved.has(id)) {
      // Entered first, so that styles based on each other end here.
      resolved.set(id, NO_STYLE);
      const base = resolve(valueOf(element, 'basedOn'));
      resolved.set(id, {
        id,
        name:
          id === defaultId || id === 'Normal' ? undefined : (valueOf(element, 'name') ?? id).slice(0, MAX_NAME_CHARS),
        run: { ...base.run, ...readRunFormat(childOf(element, 'rPr')) },
        paragraph: { ...base.paragraph, ...readParagraphFormat(childOf(element, 'pPr')) },
      });
    }
    return resolved.get(id) ?? NO_STYLE;
  };

  const defaults = childOf(root, 'docDefaults');
  return {
    defaults: {
      run: readRunFormat(childOf(childOf(defaults, 'rPrDefault'), 'rPr')),
      paragraph: readParagraphFormat(childOf(childOf(defaults, 'pPrDefault'), 'pPr')),
    },
    paragraphStyle: (id = '') => resolve(elements.has(id) ? id : defaultId),
    characterStyle: (id) => resolve(id).run,
    firstColumnStyle: (id = '') => {
      const parts = childrenOf(elements.get(id), 'tblStylePr');
      return readRunFormat(
        childOf(
          parts.find((part) => part.attributes.type === 'firstCol'),
          'rPr',
        ),
      );
    },
  };
};
