export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { control: 8, sheet: 20 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;
