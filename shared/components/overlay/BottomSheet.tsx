import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CONTROL_SIZE, MAX_WIDTH, RADIUS, SPACING, SPRING } from '@/shared/constants/tokens';
import { usePalette } from '@/shared/hooks/usePalette';
import { sharedStrings } from '@/shared/strings';

import { RoundButton } from '../RoundButton';
import { ScrollArea } from '../ScrollArea';
import { ModalFrame } from './ModalFrame';
import { ModalTitle } from './ModalTitle';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. Dragging its header down closes it. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  return (
    <ModalFrame label={props.title} onClose={props.onClose} style={styles.area}>
      <SheetCard {...props} />
    </ModalFrame>
  );
}

function SheetCard({ title, onClose, children }: BottomSheetProps): ReactElement {
  const palette = usePalette();
  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    testID: 'sheetHeader',
    activeOffsetY: SPACING.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      else dragOffset.set(withSpring(0, SPRING));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  return (
    <Animated.View
      style={[
        styles.card,
        { backgroundColor: palette.surface, borderColor: palette.track },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: palette.track }]} />
          <View style={styles.title}>
            <ModalTitle variant="title">{title}</ModalTitle>
          </View>
          <RoundButton icon={X} label={sharedStrings.close} onPress={onClose} />
        </View>
      </GestureDetector>
      <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { justifyContent: 'flex-end' },
  card: {
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: MAX_WIDTH.sheet,
    overflow: 'hidden',
    width: '100%',
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    padding: SPACING.sm,
    paddingTop: SPACING.lg,
  },
  handle: {
    borderRadius: RADIUS.pill,
    height: SPACING.xs,
    position: 'absolute',
    top: SPACING.sm,
    width: SPACING.xl * 2,
  },
  title: { flex: 1, marginLeft: CONTROL_SIZE.minimum },
  content: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.xs },
});
