import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { usePalette } from '@/shared/hooks/usePalette';

import { calculateDialPoint } from '../dialGeometry';
import { RingArc } from './RingArc';

const ARC_WIDTH = 8;
const KNOB_RADIUS = 10;
const KNOB_HALO_RADIUS = 15;
const TICK_COUNT = 12;
const TICKS_PER_QUARTER = TICK_COUNT / 4;
const TICK_INSET = 13;
const TICK_LENGTH = { minor: 5, major: 10 };

export const RING_INSET = KNOB_HALO_RADIUS;

export function DialFace({ size, fraction }: { size: number; fraction: number }): ReactElement {
  const palette = usePalette();
  const radius = size / 2 - RING_INSET;
  const knob = calculateDialPoint(fraction, radius, size);
  return (
    <Svg width={size} height={size}>
      {Array.from({ length: TICK_COUNT }, (_, index) => {
        const length = index % TICKS_PER_QUARTER === 0 ? TICK_LENGTH.major : TICK_LENGTH.minor;
        const outer = calculateDialPoint(index / TICK_COUNT, radius - TICK_INSET, size);
        const inner = calculateDialPoint(index / TICK_COUNT, radius - TICK_INSET - length, size);
        return (
          <Line
            key={index}
            x1={outer.x}
            y1={outer.y}
            x2={inner.x}
            y2={inner.y}
            stroke={palette.secondaryText}
            strokeLinecap="round"
            strokeOpacity={0.55}
            strokeWidth={1.5}
          />
        );
      })}
      <RingArc size={size} radius={radius} strokeWidth={ARC_WIDTH} fraction={fraction} />
      <Circle cx={knob.x} cy={knob.y} r={KNOB_HALO_RADIUS} fill={palette.accent} opacity={0.35} />
      <Circle cx={knob.x} cy={knob.y} r={KNOB_RADIUS} fill={palette.button} />
    </Svg>
  );
}
