import { SaxesParser } from 'saxes';
import type { IncrementalTask } from '../incrementalTask';
import { GpxError } from './gpxError';

/** Receives elements in document order, named without their namespace prefix. */
export type XmlHandler = {
  openElement(name: string, attributes: Record<string, string>, lineNumber: number): void;
  /** @param text The trimmed text since the previous tag, which is the whole content of a leaf element. */
  closeElement(text: string): void;
};

const SLICE_LENGTH = 32_768;

const CDATA_OR_LITERAL_AMPERSAND =
  /<!\[CDATA\[[^]*?(?:\]\]>|$)|&(?!(?:amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);)/g;

/** Makes a hand-typed "&" and any reference to a custom entity plain text. */
function escapeLiteralAmpersands(xml: string): string {
  return xml.replace(CDATA_OR_LITERAL_AMPERSAND, (match) => (match === '&' ? '&amp;' : match));
}

/** Streams `xml` to `handler`, and throws a GpxError unless it is well formed. */
export function* readXml(xml: string, handler: XmlHandler): IncrementalTask<void> {
  const source = xml.includes('&') ? escapeLiteralAmpersands(xml) : xml;
  const parser = new SaxesParser();
  let text = '';

  parser.on('text', (content) => (text += content));
  parser.on('cdata', (content) => (text += content));
  parser.on('opentag', ({ name, attributes }) => {
    handler.openElement(name.slice(name.indexOf(':') + 1), attributes, parser.line);
    text = '';
  });
  parser.on('closetag', () => {
    handler.closeElement(text.trim());
    text = '';
  });
  parser.on('error', () => {
    throw new GpxError({ code: 'malformed', lineNumber: parser.line });
  });

  for (let offset = 0; offset < source.length; offset += SLICE_LENGTH) {
    yield offset / source.length;
    parser.write(source.slice(offset, offset + SLICE_LENGTH));
  }

  // An error that only the end of the input reveals is an element left open.
  parser.on('error', () => {
    throw new GpxError({ code: 'truncated' });
  });
  parser.close();
}
