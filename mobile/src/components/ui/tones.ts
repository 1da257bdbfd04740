import type { ColorName } from '../../theme';

/** Hue is rare here, and each one has a single meaning. */
export const TONES = {
  neutral: { ink: 'body', ground: 'well' },
  strong: { ink: 'onShell', ground: 'shell' },
  distance: { ink: 'distance', ground: 'distanceGround' },
  warning: { ink: 'warning', ground: 'warningGround' },
  danger: { ink: 'danger', ground: 'dangerGround' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;
