import { HStack, Image, Link, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { ActivityControl, LiveActivityProps } from '../activityProps';

export function SessionActivityLayout(
  props: LiveActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const CONTROL_SIZE = 44;
  /** The width of "00:00" per point of font size. Timer text would otherwise fill its row. */
  const COUNTDOWN_WIDTH_RATIO = 3.1;

  const { colors, timer } = props;
  // The stale date is the end time, so iOS renders the finished state without the app.
  const isFinished = environment.isStale === true && !timer.isPaused;
  const title = isFinished ? props.finishedTitle : props.title;
  const timerInterval = timer.isPaused
    ? undefined
    : { lower: new Date(timer.endTimeMs - props.plannedMs), upper: new Date(timer.endTimeMs) };

  function renderSymbol(size: number, isLabeled: boolean): ReactElement {
    const activeSymbolName = timer.isPaused ? 'pause.fill' : props.symbolName;
    return (
      <Image
        systemName={isFinished ? 'checkmark.circle' : activeSymbolName}
        size={size}
        color={colors.accent}
        modifiers={[isLabeled ? accessibilityLabel(title) : accessibilityHidden()]}
      />
    );
  }

  function renderCountdown(size: number, weight: 'light' | 'semibold'): ReactElement {
    return (
      <Text
        timerInterval={timerInterval}
        modifiers={[
          font({ size, weight }),
          monospacedDigit(),
          foregroundStyle(colors.text),
          multilineTextAlignment('trailing'),
          lineLimit(1),
          minimumScaleFactor(0.6),
          frame({ width: size * COUNTDOWN_WIDTH_RATIO, alignment: 'trailing' }),
        ]}
      >
        {timer.isPaused ? timer.remainingText : undefined}
      </Text>
    );
  }

  function renderControl(control: ActivityControl): ReactElement {
    return (
      <Link
        key={control.url}
        destination={control.url}
        modifiers={[accessibilityLabel(control.accessibilityLabel)]}
      >
        <Image
          systemName={control.symbolName}
          size={17}
          color={colors.text}
          modifiers={[
            frame({ width: CONTROL_SIZE, height: CONTROL_SIZE }),
            background(colors.track),
            clipShape('circle'),
          ]}
        />
      </Link>
    );
  }

  const heading = (
    <VStack alignment="leading" spacing={1} modifiers={[lineLimit(1), minimumScaleFactor(0.7)]}>
      <Text modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.text)]}>
        {title}
      </Text>
      <Text modifiers={[font({ textStyle: 'footnote' }), foregroundStyle(colors.secondaryText)]}>
        {isFinished ? props.finishedStatus : props.status}
      </Text>
    </VStack>
  );
  const footer = isFinished ? null : (
    <HStack spacing={10}>
      <ProgressView
        timerInterval={timerInterval}
        value={timer.isPaused ? timer.remainingMs / props.plannedMs : undefined}
        modifiers={[
          progressViewStyle('linear'),
          labelsHidden(),
          tint(colors.accent),
          accessibilityHidden(),
        ]}
      />
      {props.controls.map(renderControl)}
    </HStack>
  );
  const backgroundTint = activityBackgroundTint(colors.surface);

  return {
    banner: (
      <VStack spacing={8} modifiers={[padding({ all: 16 }), backgroundTint]}>
        <HStack spacing={12}>
          {renderSymbol(26, false)}
          {heading}
          <Spacer />
          {isFinished ? null : renderCountdown(38, 'light')}
        </HStack>
        {footer}
      </VStack>
    ),
    bannerSmall: (
      <HStack spacing={6} modifiers={[padding({ all: 10 }), backgroundTint]}>
        {heading}
        <Spacer />
        {isFinished ? renderSymbol(22, false) : renderCountdown(22, 'light')}
      </HStack>
    ),
    compactLeading: renderSymbol(15, true),
    compactTrailing: renderCountdown(14, 'semibold'),
    minimal: renderSymbol(15, true),
    expandedLeading: <HStack modifiers={[padding({ all: 6 })]}>{renderSymbol(26, false)}</HStack>,
    expandedTrailing: renderCountdown(28, 'light'),
    expandedBottom: (
      <VStack alignment="leading" spacing={4} modifiers={[padding({ horizontal: 6 })]}>
        {heading}
        {footer}
      </VStack>
    ),
  };
}
