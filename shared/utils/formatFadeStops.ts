/** Hexadecimal alpha values along a smoothstep curve. A linear fade shows a band at each end. */
const FADE_IN_ALPHAS = ['00', '0D', '28', '4F', '80', 'B0', 'D7', 'F2', 'FF'];

/** Gradient stops that take a `#RRGGBB` color from clear at `start` to solid at `end`. */
export function formatFadeStops(
  color: string,
  start: number,
  end: number,
  unit: 'px' | '%',
): string {
  const stops = FADE_IN_ALPHAS.map((alpha, index) => {
    const position = start + ((end - start) * index) / (FADE_IN_ALPHAS.length - 1);
    return `${color}${alpha} ${position}${unit}`;
  });
  return (start < end ? stops : stops.reverse()).join(', ');
}
