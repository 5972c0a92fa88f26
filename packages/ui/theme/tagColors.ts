import type { ColorTag } from '@core/services/connections/connection';

/** A connection's colour tag, as a strong colour and the soft ground that it is drawn on. */
export type TagColors = Record<ColorTag, { ink: string; ground: string }>;

export const lightTagColors: TagColors = {
  teal: { ink: '#0B6B6B', ground: '#D8EFED' },
  blue: { ink: '#1F5BC4', ground: '#DDE9FD' },
  violet: { ink: '#6B3FC4', ground: '#EAE2FB' },
  green: { ink: '#36721A', ground: '#E2F2D6' },
  amber: { ink: '#9A5700', ground: '#FCEBC8' },
  red: { ink: '#B3261E', ground: '#FBE1DE' },
  grey: { ink: '#546062', ground: '#E2E7E7' },
};

export const darkTagColors: TagColors = {
  teal: { ink: '#52CFC4', ground: '#123A3A' },
  blue: { ink: '#8AB6FF', ground: '#1A2F52' },
  violet: { ink: '#BFA3FF', ground: '#32264F' },
  green: { ink: '#97D673', ground: '#24381A' },
  amber: { ink: '#F2C260', ground: '#3F3113' },
  red: { ink: '#FF8F86', ground: '#47211E' },
  grey: { ink: '#B9C3C3', ground: '#2C3536' },
};
