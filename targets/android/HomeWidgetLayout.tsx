import { Box, Image, Row, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxSize,
  height,
  openURL,
  padding,
  size,
} from '@expo/ui/jetpack-compose/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { HomeWidgetProps, SessionShortcut } from '../widgetProps';

/** Android widgets ignore `weight`, so each button is as wide as its label. */
export function HomeWidgetLayout(
  props: HomeWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const BUTTON_HEIGHT = 48;
  const BUTTON_PADDING = 11;
  const BUTTON_MARGIN = 2;
  const BOTTOM_MARGIN = 8;
  const ICON_SIZE = 16;
  const WIDGET_RADIUS = 22;

  const colors = props.colors[environment.colorScheme ?? 'light'];

  function renderButton(shortcut: SessionShortcut): ReactElement {
    // Padding is drawn inside a background here, so the gap between buttons needs its own box.
    return (
      <Box key={shortcut.kind} modifiers={[padding(BUTTON_MARGIN, 0, BUTTON_MARGIN, 0)]}>
        <Row
          verticalAlignment="center"
          modifiers={[
            height(BUTTON_HEIGHT),
            background(colors.surface),
            cornerRadius(BUTTON_HEIGHT / 2),
            padding(BUTTON_PADDING, 0, BUTTON_PADDING, 0),
            openURL(shortcut.url),
          ]}
        >
          <Image
            source={{ uri: `session_${shortcut.kind}` }}
            tint={colors.text}
            modifiers={[size(ICON_SIZE, ICON_SIZE)]}
          />
          <Text
            color={colors.text}
            maxLines={1}
            style={{ fontSize: 13, fontWeight: 'bold' }}
            modifiers={[padding(4, 0, 0, 0)]}
          >
            {shortcut.title}
          </Text>
        </Row>
      </Box>
    );
  }

  // On the small widget the pond opens the only shortcut too. On the medium one it opens the app.
  const isSingleTarget = props.shortcuts.length === 1;
  return (
    <Box
      contentAlignment="bottomCenter"
      modifiers={[fillMaxSize(), background(colors.water), cornerRadius(WIDGET_RADIUS)]}
    >
      <Image
        source={{ uri: props.snapshotUri ?? props.defaultImageName }}
        contentScale="crop"
        contentDescription={
          isSingleTarget ? props.shortcuts[0].accessibilityLabel : props.openApp.accessibilityLabel
        }
        modifiers={[
          fillMaxSize(),
          openURL(isSingleTarget ? props.shortcuts[0].url : props.openApp.url),
        ]}
      />
      <Row modifiers={[padding(0, 0, 0, BOTTOM_MARGIN)]}>{props.shortcuts.map(renderButton)}</Row>
    </Box>
  );
}
