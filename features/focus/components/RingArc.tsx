import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { usePalette } from '@/shared/hooks/usePalette';

const TRACK_OPACITY = 0.18;

interface RingArcProps {
  size: number;
  radius: number;
  strokeWidth: number;
  /** The share of the ring that is filled, clockwise from 12 o'clock. */
  fraction: number;
}

/** A track and its arc, for use inside an `Svg` of side `size`. */
export function RingArc({ size, radius, strokeWidth, fraction }: RingArcProps): ReactElement {
  const palette = usePalette();
  const center = size / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };
  return (
    <>
      <Circle {...circle} stroke={palette.text} strokeOpacity={TRACK_OPACITY} />
      <Circle
        {...circle}
        stroke={palette.accent}
        strokeDasharray={[circumference * fraction, circumference]}
        strokeLinecap="round"
        transform={`rotate(-90 ${center} ${center})`}
      />
    </>
  );
}
