import { buffer } from 'node:stream/consumers';
import { array, assert, asyncProperty, constantFrom } from 'fast-check';
import { expect, it } from 'vitest';
import { renderPdf } from '../../src/pdf/renderPdf';
import { drawTable } from '../../src/pdf/table';
import { readPdfPages } from '../support/pdfText';

const METADATA = {
  title: 'Title',
  author: 'Author',
  createdAt: new Date(0),
  footerText: 'Footer',
  hasPageTotal: true,
};
const COLUMNS = [
  { label: 'Left', widthWeight: 1 },
  { label: 'Right', widthWeight: 3 },
];

async function renderTablePages(rows) {
  const chunks = renderPdf(METADATA, (document) => drawTable(document, COLUMNS, rows));
  return readPdfPages(await buffer(chunks));
}

/** Returns the characters printed between the header rows and the footers, without whitespace. */
async function renderTableCharacters(rows) {
  const pages = await renderTablePages(rows);
  return pages.map((page) => page.replace(/^Left Right|Footer Page.*$|\s/g, '')).join('');
}

it('repeats the header row on every page', async () => {
  const pages = await renderTablePages(Array(40).fill({ cells: ['a', 'b'] }));

  expect(pages.map((page) => page.slice(0, 10))).toEqual(['Left Right', 'Left Right']);
});

it('numbers every page', async () => {
  const pages = await renderTablePages(Array(40).fill({ cells: ['a', 'b'] }));

  expect(pages.map((page) => page.slice(-11))).toEqual(['Page 1 of 2', 'Page 2 of 2']);
});

it('keeps a row on the same page as its notes', async () => {
  const pages = await renderTablePages(
    Array(20).fill({ cells: ['Row'], notes: ['a', 'b', 'c', 'd'] }),
  );

  expect(pages.map((page) => page.slice(0, 14))).toEqual(Array(3).fill('Left Right Row'));
});

it('breaks a hyphenated name after its hyphen', async () => {
  const [page] = await renderTablePages([{ cells: ['Featherstonehaugh-Cholmondeley'] }]);

  expect(page).toContain('Featherstonehaugh- Cholmondeley');
});

it.each([
  ['words', 'valve '.repeat(666)],
  ['one word', 'W'.repeat(4000)],
  ['short lines', 'a\r\n'.repeat(1333)],
])('prints a cell and a note of 4,000 characters in full: %s', async (_kind, text) => {
  const characters = await renderTableCharacters([{ cells: [text], notes: [text] }]);

  expect(characters).toBe(text.replace(/\s/g, '').repeat(2));
});

it('prints every character, wherever the lines break', async () => {
  const fragments = [
    ' ',
    ' ',
    '\n',
    '\t',
    '-',
    '/',
    'AV',
    'To',
    'fill',
    'Вода',
    '≥',
    'W'.repeat(9),
  ];
  const textArbitrary = array(constantFrom(...fragments), { maxLength: 80, size: 'max' }).map(
    (parts) => parts.join(''),
  );

  await assert(
    asyncProperty(array(textArbitrary, { minLength: 20 }), async (texts) => {
      const characters = await renderTableCharacters(texts.map((text) => ({ cells: [text] })));

      expect(characters).toBe(texts.join('').replace(/\s/g, ''));
    }),
    { seed: 1, numRuns: 5, endOnFailure: true },
  );
});
