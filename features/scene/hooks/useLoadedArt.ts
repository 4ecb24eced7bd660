import { useEffect, useState } from 'react';

import type { ImageLoader } from '@/shared/services/ImageLoader';
import { useServices } from '@/shared/services/ServicesContext';

type ArtState<Art> = { status: 'loading' | 'failed' } | { status: 'loaded'; art: Art };

/** Runs `loadArt`, which must be a stable function, and logs its failure. */
export function useLoadedArt<Art>(
  loadArt: (imageLoader: ImageLoader) => Promise<Art>,
): ArtState<Art> {
  const { imageLoader, logError } = useServices();
  const [state, setState] = useState<ArtState<Art>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    loadArt(imageLoader).then(
      (art) => {
        if (isCurrent) setState({ status: 'loaded', art });
      },
      (error: unknown) => {
        logError(error);
        if (isCurrent) setState({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [imageLoader, loadArt, logError]);

  return state;
}
