/** Tokens shared by both color schemes. Lengths are in points. */
export const metrics = {
  space: { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radii: { control: 8, media: 12, card: 16, field: 16, dialog: 20, pill: 999 },
  sizes: {
    touchTarget: 44,
    button: { large: 52, medium: 44, small: 36 },
    field: 52,
    header: 56,
    floatingButton: 56,
    pageMargin: 16,
    rail: 88,
    formWidth: 480,
    contentWidth: 1024,
  },
  motion: {
    isReduced: false,
    pressScale: 0.97,
    pressOpacity: 0.85,
    durationMs: 180,
  },
};

export type SpaceStep = keyof typeof metrics.space;
