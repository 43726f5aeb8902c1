import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont } from 'fontkit';
import type { Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

/** DejaVu covers Latin, Greek, Cyrillic and symbols such as ≥, which pdfkit's own fonts do not. */
export const FONT_PATHS = {
  regular: resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
};

const FONTS = Object.values(FONT_PATHS).map(
  (fontPath) => createFont(readFileSync(fontPath)) as Font,
);

function hasGlyph(character: string): boolean {
  return FONTS.every((font) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/**
 * Normalises whitespace and replaces each character that the fonts lack with U+FFFD, so that the
 * gap shows both on the page and in text copied from it.
 */
export function getPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\n -~]/gu, (character) => (hasGlyph(character) ? character : '\ufffd'));
}
