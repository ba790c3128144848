import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tile: 10, control: 13, row: 14, card: 16, sheet: 20, round: 999 } as const;

export const size = {
  target: 44,
  field: 46,
  avatar: 36,
  chip: 32,
  badge: 22,
  icon: 20,
  smallIcon: 16,
} as const;

/** Line heights leave room for Devanagari's marks above and below. */
export const typography = {
  title: { fontSize: 24, lineHeight: 34, fontWeight: '800' },
  figure: { fontSize: 21, lineHeight: 30, fontWeight: '800' },
  header: { fontSize: 20, lineHeight: 29, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 21, fontWeight: '600' },
  paragraph: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 18, fontWeight: '700' },
  label: { fontSize: 11, lineHeight: 17, fontWeight: '700', textTransform: 'uppercase' },
  input: { fontSize: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;
