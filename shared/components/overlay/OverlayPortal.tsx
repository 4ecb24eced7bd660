import { use, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';

import { PaletteContext } from '@/shared/hooks/usePalette';
import { useServices } from '@/shared/services/ServicesContext';

import { useOverlays } from './overlayStore';

interface OverlayPortalProps {
  /** Called for Android's Back button. */
  onClose: () => void;
  children: ReactNode;
}

/** While mounted, shows `children` in the OverlayHost with the palette of the calling screen. */
export function OverlayPortal({ onClose, children }: OverlayPortalProps): null {
  const id = useId();
  const { systemUi } = useServices();
  const paletteName = use(PaletteContext);
  const setOverlay = useOverlays((state) => state.setOverlay);
  const removeOverlay = useOverlays((state) => state.removeOverlay);

  useLayoutEffect(() => {
    setOverlay(id, <PaletteContext value={paletteName}>{children}</PaletteContext>);
  }, [children, id, paletteName, setOverlay]);
  useLayoutEffect(() => () => removeOverlay(id), [id, removeOverlay]);
  useEffect(() => systemUi.interceptBackButton(onClose), [onClose, systemUi]);

  return null;
}
