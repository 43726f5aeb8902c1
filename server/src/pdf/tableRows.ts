import { FONT_PATHS, getPrintableText } from './fonts';
import { measureTextWidth } from './text';
import { CONTENT_WIDTH, TEXT_STYLES, TONES } from './theme';
import type { TextStyle, Tone } from './theme';
import { wrapText } from './wrapText';

const CELL_PADDING = 5;
const MAX_LINE_HEIGHT = 12.5;
export const BORDER_WIDTH = 0.5;
/** pdfkit truncates a row that is taller than a page, so longer text continues in further rows. */
const MAX_ROW_LINE_COUNT = 10;
/**
 * pdfkit's own wrapping of a cell can drop its last line, so `wrapText` breaks the lines. The line
 * gap also keeps that line inside the measured height despite rounding.
 */
const CELL_TEXT_OPTIONS = { lineBreak: false, ellipsis: false, lineGap: 1 };
const NOTE_STYLE: TextStyle = { ...TEXT_STYLES.caption, size: 8.5 };

export interface Cell {
  text: string;
  style?: TextStyle;
  /** Makes the text bold and colours the cell. */
  tone?: Tone;
}

export interface Row {
  cells: (Cell | string)[];
  /** Lines below the cells, spanning every column but the first. */
  notes?: string[];
}

export function createCellOptions(text: string, style: TextStyle): PDFKit.Mixins.CellOptions {
  return {
    text,
    textOptions: CELL_TEXT_OPTIONS,
    padding: CELL_PADDING,
    textColor: style.color,
    font: { src: FONT_PATHS[style.font], size: style.size },
  };
}

/** Returns the pdfkit rows that together hold all the text of `cells`. */
function layOutCells(
  document: PDFKit.PDFDocument,
  cells: (Cell & { width: number; colSpan?: number })[],
): PDFKit.Mixins.CellOptions[][] {
  const layouts = cells.map(({ text, width, colSpan, tone, style = TEXT_STYLES.body }) => {
    const textStyle = tone ? { ...TEXT_STYLES.strong, color: TONES[tone].foreground } : style;
    const lines = wrapText(
      getPrintableText(text),
      (line) => measureTextWidth(document, line, textStyle) <= width - 2 * CELL_PADDING,
    );
    return { lines, textStyle, colSpan, backgroundColor: tone && TONES[tone].background };
  });
  const lineCount = Math.max(...layouts.map(({ lines }) => lines.length));
  return Array.from({ length: Math.ceil(lineCount / MAX_ROW_LINE_COUNT) }, (_, rowIndex) =>
    layouts.map(({ lines, textStyle, ...options }) => ({
      ...createCellOptions(
        lines.slice(rowIndex * MAX_ROW_LINE_COUNT, (rowIndex + 1) * MAX_ROW_LINE_COUNT).join('\n'),
        textStyle,
      ),
      ...options,
    })),
  );
}

export function layOutRow(
  document: PDFKit.PDFDocument,
  columnWidths: number[],
  { cells, notes = [] }: Row,
): PDFKit.Mixins.CellOptions[][] {
  const [firstRow = [], ...continuationRows] = layOutCells(
    document,
    columnWidths.map((width, columnIndex) => {
      const cell = cells[columnIndex] ?? '';
      return typeof cell === 'string' ? { text: cell, width } : { ...cell, width };
    }),
  );
  const [indentWidth = 0] = columnWidths;
  const noteRows = notes.flatMap((text) =>
    layOutCells(document, [
      { text: '', width: indentWidth },
      {
        text,
        style: NOTE_STYLE,
        width: CONTENT_WIDTH - indentWidth,
        colSpan: columnWidths.length - 1,
      },
    ]),
  );
  const border = { top: BORDER_WIDTH, right: 0, bottom: 0, left: 0 };
  const padding = { top: 2, right: CELL_PADDING, bottom: 3, left: CELL_PADDING };
  return [
    firstRow.map((cell) => ({ ...cell, border })),
    ...[...continuationRows, ...noteRows].map((row) => row.map((cell) => ({ ...cell, padding }))),
  ];
}

/** Returns an upper bound for the height of the result of `layOutRow`. */
export function estimateHeight(cellRows: PDFKit.Mixins.CellOptions[][]): number {
  return cellRows
    .map((cells) => Math.max(...cells.map(({ text }) => (text ?? '').split('\n').length)))
    .reduce((height, lineCount) => height + lineCount * MAX_LINE_HEIGHT + 2 * CELL_PADDING, 0);
}
