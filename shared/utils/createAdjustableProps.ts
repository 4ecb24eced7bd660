import type { ViewProps } from 'react-native';

/** The props that make a view one adjustable control for a screen reader. */
export function createAdjustableProps(
  label: string,
  valueText: string,
  onStep: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    // `role="slider"` has no iOS trait; `adjustable` maps to a slider on every platform.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
