import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/shared/components/AppText';
import { LargeNumeral } from '@/shared/components/LargeNumeral';
import { useHaptic } from '@/shared/hooks/useHaptic';
import { sharedStrings } from '@/shared/strings';
import { createAdjustableProps } from '@/shared/utils/createAdjustableProps';

import {
  calculateTouchPosition,
  clampDialMinutes,
  convertMinutesToFraction,
  unwrapPosition,
} from '../dialGeometry';
import { focusStrings } from '../strings';
import { DialFace } from './DialFace';

const NUMERAL_SIZE_RATIO = 0.3;

/** Half the knob's touch target, along the ring. */
const KNOB_MINUTES = 2;

interface MinuteDialProps {
  size: number;
  minutes: number;
  onChange: (minutes: number) => void;
}

/** Picks 1 to 60 minutes by a tap or a drag on the ring. */
export function MinuteDial({ size, minutes, onChange }: MinuteDialProps): ReactElement {
  const playHaptic = useHaptic();
  const positionRef = useRef(minutes);

  function selectPosition(position: number): void {
    const nextMinutes = clampDialMinutes(position);
    if (nextMinutes === minutes) return;
    playHaptic('selection');
    onChange(nextMinutes);
  }

  function moveToPosition(position: number): void {
    positionRef.current = position;
    selectPosition(position);
  }

  const dragGesture = usePanGesture({
    testID: 'minuteDial',
    runOnJS: true,
    minDistance: 0,
    onBegin: (touch) => {
      const position = calculateTouchPosition(touch, size);
      // A touch on the knob at 12 o'clock must not jump between 60 and 1.
      const nearestPosition = unwrapPosition(position, minutes);
      moveToPosition(
        Math.abs(nearestPosition - minutes) < KNOB_MINUTES ? nearestPosition : position,
      );
    },
    onUpdate: (touch) =>
      moveToPosition(unwrapPosition(calculateTouchPosition(touch, size), positionRef.current)),
  });

  return (
    <View
      {...createAdjustableProps(
        focusStrings.length,
        sharedStrings.formatMinutes(minutes),
        (direction) => selectPosition(minutes + direction),
      )}
      style={styles.dial}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <DialFace size={size} fraction={convertMinutesToFraction(minutes)} />
        </View>
      </GestureDetector>
      <View style={styles.value}>
        <LargeNumeral size={size * NUMERAL_SIZE_RATIO}>{minutes}</LargeNumeral>
        <AppText variant="detail" color="secondaryText">
          {sharedStrings.formatMinuteUnit(minutes)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  value: { alignItems: 'center', position: 'absolute' },
});
