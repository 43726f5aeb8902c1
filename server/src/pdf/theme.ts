export const COLORS = {
  brand: '#17406a',
  onBrand: '#ffffff',
  accent: '#2e78b7',
  text: '#1f2937',
  secondaryText: '#4b5563',
  border: '#d1d5db',
  panel: '#f3f4f6',
};

export const TONES = {
  pass: { foreground: '#047857', background: '#d1fae5' },
  fail: { foreground: '#b91c1c', background: '#fee2e2' },
  warning: { foreground: '#92400e', background: '#fef3c7' },
  neutral: { foreground: COLORS.secondaryText, background: COLORS.panel },
};
export type Tone = keyof typeof TONES;

export interface TextStyle {
  font: 'regular' | 'bold';
  size: number;
  color: string;
}

export const TEXT_STYLES = {
  title: { font: 'bold', size: 22, color: COLORS.brand },
  heading: { font: 'bold', size: 13, color: COLORS.brand },
  figure: { font: 'bold', size: 15, color: COLORS.text },
  strong: { font: 'bold', size: 9.5, color: COLORS.text },
  body: { font: 'regular', size: 9.5, color: COLORS.text },
  caption: { font: 'regular', size: 8, color: COLORS.secondaryText },
} satisfies Record<string, TextStyle>;

// A4 portrait. All lengths are in points.
export const PAGE_WIDTH = 595.28;
export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const SECTION_GAP = 18;
