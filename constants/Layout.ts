export const Space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const Radius = { icon: 10, button: 14, card: 16, sheet: 22, pill: 999 } as const;

/** `inFlight` also applies to a driver's controls. */
export const TouchTarget = { standard: 48, inFlight: 60 } as const;

export const MAX_CONTENT_WIDTH = 640;
