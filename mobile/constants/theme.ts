export const colors = {
  primary: '#2e78b7',
  primaryText: '#25669e',
  onPrimary: '#ffffff',
  background: '#f3f4f6',
  surface: '#ffffff',
  border: '#e5e7eb',
  inputBorder: '#8b93a1',
  progressTrack: '#d1d5db',
  text: '#1f2937',
  secondaryText: '#4b5563',
  placeholderText: '#6b7280',
  /** Behind the camera and full-screen photos. */
  mediaBackground: '#000000',
};

export const tones = {
  pass: { foreground: '#047857', background: '#d1fae5' },
  fail: { foreground: '#b91c1c', background: '#fee2e2' },
  warning: { foreground: '#92400e', background: '#fef3c7' },
  information: { foreground: '#1d4ed8', background: '#eff6ff' },
  neutral: { foreground: colors.secondaryText, background: colors.border },
};
export type Tone = keyof typeof tones;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { card: 12, input: 8, pill: 999 };
export const fontSizes = { prompt: 22, title: 18, body: 16, secondary: 14, pill: 12 };
export const iconSizes = { pill: 14, inline: 20, control: 24, illustration: 48 };
export const targetSizes = { standard: 48, large: 64 };

export const cardShadow = '0 1px 3px rgba(0, 0, 0, 0.1)';
