export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, wide: 32, vast: 40 } as const;

export const frame = { margin: 20, cardGap: 12, cardPadding: 18, columnWidth: 560, touch: 44 } as const;

export const corner = { card: 20, choice: 16, button: 14, field: 12, sheet: 24, pill: 999 } as const;

export const lettering = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  stem: { fontSize: 17, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  eyebrow: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export const motion = { pressedScale: 0.97, staggerMs: 60, riseMs: 260, fillMs: 450 } as const;
