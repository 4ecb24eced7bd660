import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { View, type HostInstance, type ViewProps } from 'react-native';
import { shallow } from 'zustand/shallow';

import { DURATION_MS } from '@/shared/constants/tokens';
import { useRequiredContext } from '@/shared/hooks/useRequiredContext';
import { useScreenLayout } from '@/shared/hooks/useScreenLayout';

import { RegionContext, type SceneRegions } from './regionStore';

/** A view that reports its position to the pond while its screen is the visible one. */
export function SceneRegion({
  name,
  ...viewProps
}: ViewProps & { name: keyof SceneRegions }): ReactElement {
  const regionStore = useRequiredContext(RegionContext);
  const elementRef = useRef<HostInstance>(null);
  const isFocused = useIsFocused();
  const { top, width: areaWidth, height: areaHeight } = useScreenLayout();

  const reportRegion = useCallback(() => {
    if (!isFocused) return;
    elementRef.current?.measure((_x, _y, width, height, x, y) => {
      const rect = { x, y, width, height };
      if (width > 0 && !shallow(rect, regionStore.getState()[name])) {
        regionStore.setState({ [name]: rect });
      }
    });
  }, [isFocused, name, regionStore]);

  // `onLayout` does not fire when only an ancestor moves, and a native screen resizes after the
  // window does, so the view is measured again once a rotation or fold has finished.
  useEffect(() => {
    reportRegion();
    const timeoutId = setTimeout(reportRegion, DURATION_MS.scene);
    return () => clearTimeout(timeoutId);
  }, [reportRegion, top, areaWidth, areaHeight]);

  // Otherwise the koi would keep avoiding the ring of a screen that has closed.
  useEffect(() => () => regionStore.setState({ [name]: null }), [name, regionStore]);

  return <View {...viewProps} ref={elementRef} collapsable={false} onLayout={reportRegion} />;
}
