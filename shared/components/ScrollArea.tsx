import { use, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { PaletteContext } from '../hooks/usePalette';

/**
 * For content that usually fits. When it overflows, the scroll bar shows that there is more:
 * permanently on Android, and with a flash on iOS.
 */
export function ScrollArea(props: ScrollViewProps): ReactElement {
  const elementRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      {...props}
      ref={elementRef}
      alwaysBounceVertical={false}
      indicatorStyle={use(PaletteContext) === 'light' ? 'black' : 'white'}
      onContentSizeChange={() => elementRef.current?.flashScrollIndicators()}
      persistentScrollbar
    />
  );
}
