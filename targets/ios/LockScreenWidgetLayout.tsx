import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Label,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  frame,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { SessionShortcut } from '../widgetProps';

export function LockScreenWidgetLayout(
  shortcut: SessionShortcut,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const BADGE_SIZE = 44;

  const rootModifiers = [
    containerBackground('#00000000', 'widget'),
    widgetURL(shortcut.url),
    accessibilityElement('ignore'),
    accessibilityLabel(shortcut.accessibilityLabel),
  ];
  const symbol = (
    <Image systemName={shortcut.symbolName} modifiers={[font({ size: 24, weight: 'medium' })]} />
  );

  if (environment.widgetFamily === 'accessoryInline') {
    return (
      <Label title={shortcut.title} systemImage={shortcut.symbolName} modifiers={rootModifiers} />
    );
  }
  if (environment.widgetFamily === 'accessoryRectangular') {
    return (
      <HStack spacing={4} modifiers={rootModifiers}>
        <ZStack modifiers={[frame({ width: BADGE_SIZE, height: BADGE_SIZE })]}>{symbol}</ZStack>
        <VStack
          alignment="leading"
          modifiers={[
            lineLimit(1),
            minimumScaleFactor(0.7),
            frame({ maxWidth: Infinity, alignment: 'leading' }),
          ]}
        >
          <Text modifiers={[font({ textStyle: 'headline' })]}>{shortcut.title}</Text>
          <Text modifiers={[font({ textStyle: 'footnote' })]}>{shortcut.caption}</Text>
        </VStack>
      </HStack>
    );
  }
  return (
    <ZStack modifiers={rootModifiers}>
      <AccessoryWidgetBackground />
      {symbol}
    </ZStack>
  );
}
