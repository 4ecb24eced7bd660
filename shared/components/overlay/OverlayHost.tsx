import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/shared/services/ServicesContext';

import { createOverlayStore, OverlayContext, useOverlays } from './overlayStore';

/**
 * Renders dialogs and sheets above `children`, and hides what they cover from screen readers.
 * A native Modal would cover toasts, and iOS cannot present one while it dismisses another.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createOverlayStore);
  return (
    <OverlayContext value={store}>
      <OverlayLayers>{children}</OverlayLayers>
    </OverlayContext>
  );
}

function OverlayLayers({ children }: { children: ReactNode }): ReactElement {
  const { accessibility } = useServices();
  const layers = Object.entries(useOverlays((state) => state.overlays));
  const getTrigger = useOverlays((state) => state.getTrigger);
  const hasOverlay = layers.length > 0;

  useEffect(() => {
    const trigger = getTrigger();
    if (!hasOverlay && trigger) accessibility.moveFocus(trigger);
  }, [accessibility, getTrigger, hasOverlay]);

  return (
    <>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
        {children}
      </View>
      {layers.map(([id, content], index) => (
        <View key={id} aria-hidden={index < layers.length - 1} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
