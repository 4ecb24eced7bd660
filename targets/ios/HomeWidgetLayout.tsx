import { HStack, Image, Link, Text, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  background,
  clipped,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { HomeWidgetProps, SessionShortcut } from '../widgetProps';

/** A `'widget'` function runs in a separate runtime, where it sees only @expo/ui and its props. */
export function HomeWidgetLayout(
  props: HomeWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const BUTTON_HEIGHT = 40;
  /** Extends a link's target to 44 points. */
  const LINK_PADDING = 2;
  const MARGIN = 10;
  const TINTED_IMAGE_OPACITY = 0.45;

  // A tinted widget keeps only opacity, so an opaque button would hide its own label.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const colors = props.colors[environment.colorScheme ?? 'light'];
  const buttonColor = isTinted ? '#FFFFFF33' : colors.surface;
  const labelColor = isTinted ? '#FFFFFF' : colors.text;

  function renderButton(shortcut: SessionShortcut): ReactElement {
    return (
      <HStack
        spacing={5}
        modifiers={[
          foregroundStyle(labelColor),
          padding({ horizontal: 8 }),
          frame({ maxWidth: Infinity, minHeight: BUTTON_HEIGHT, maxHeight: BUTTON_HEIGHT }),
          background(buttonColor),
          clipShape('capsule'),
          padding({ vertical: LINK_PADDING }),
          accessibilityElement('ignore'),
          accessibilityLabel(shortcut.accessibilityLabel),
        ]}
      >
        <Image
          systemName={shortcut.symbolName}
          modifiers={[font({ textStyle: 'footnote', weight: 'semibold' })]}
        />
        <Text
          modifiers={[
            font({ textStyle: 'subheadline', weight: 'semibold' }),
            lineLimit(1),
            minimumScaleFactor(0.5),
          ]}
        >
          {shortcut.title}
        </Text>
      </HStack>
    );
  }

  // A small widget is one target, and takes no links.
  const isSingleTarget = props.shortcuts.length === 1;
  const backgroundModifier = containerBackground(colors.water, 'widget');
  return (
    <ZStack
      alignment="bottom"
      modifiers={
        isSingleTarget
          ? [backgroundModifier, widgetURL(props.shortcuts[0].url)]
          : [backgroundModifier]
      }
    >
      <Image
        uiImage={props.snapshotUri}
        assetName={props.snapshotUri ? undefined : props.defaultImageName}
        modifiers={[
          resizable(),
          widgetAccentedRenderingMode('desaturated'),
          aspectRatio({ contentMode: 'fill' }),
          frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity }),
          clipped(),
          opacity(isTinted ? TINTED_IMAGE_OPACITY : 1),
          accessibilityHidden(),
        ]}
      />
      <HStack
        spacing={7}
        modifiers={[padding({ horizontal: MARGIN + LINK_PADDING, bottom: MARGIN })]}
      >
        {isSingleTarget
          ? renderButton(props.shortcuts[0])
          : props.shortcuts.map((shortcut) => (
              <Link key={shortcut.kind} destination={shortcut.url}>
                {renderButton(shortcut)}
              </Link>
            ))}
      </HStack>
    </ZStack>
  );
}
