import { extractText } from 'unpdf';

/** Returns the text of each page, with each run of whitespace as one space. */
export async function readPdfPages(content) {
  const { text } = await extractText(new Uint8Array(content));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
