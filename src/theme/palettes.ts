const light = {
  page: '#F4F0E8',
  card: '#FFFFFF',
  inset: '#F7F3EC',
  text: '#211B12',
  muted: '#62605C',
  hairline: 'rgba(33,27,18,0.09)',
  line: 'rgba(33,27,18,0.16)',
  fieldBorder: '#8C8B86',
  accent: '#85552C',
  accentWash: 'rgba(217,164,65,0.13)',
  /** Text on a solid accent or status colour. */
  onFill: '#FFFFFF',
  onGradient: '#FFFFFF',
  success: '#3A6A46',
  warning: '#7E591C',
  danger: '#A33D26',
  info: '#466281',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#131009',
  card: '#1D1811',
  inset: '#241E15',
  text: '#F4EEE2',
  muted: '#9C988E',
  hairline: 'rgba(255,255,255,0.09)',
  line: 'rgba(255,255,255,0.16)',
  fieldBorder: '#6F685E',
  accent: '#E0B057',
  onFill: '#211B12',
  success: '#67A576',
  warning: '#D6A23E',
  danger: '#E27A65',
  info: '#799BC1',
};

export const palettes = { light, dark };

export const gradient = { start: '#8C5A2E', end: '#D9A441', endBehindText: '#9E6C33' };

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'muted';

/** A `#RRGGBB` colour at 15%, the ground for text in that colour. */
export function tint(color: string): string {
  return `${color}26`;
}
