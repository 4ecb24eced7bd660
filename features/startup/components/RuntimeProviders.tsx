import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { BackupContext } from '@/features/backup';
import { LinkDestinationContext } from '@/features/links';
import { PermissionContext } from '@/features/notifications';
import { PondContext } from '@/features/pond';
import { PreferencesContext } from '@/features/preferences';
import { SessionContext } from '@/features/session';
import { SoundControllerContext } from '@/features/sound';
import { DatabaseContext } from '@/shared/database/DatabaseContext';
import { HapticContext } from '@/shared/hooks/useHaptic';
import { PaletteContext } from '@/shared/hooks/usePalette';
import { ToastContext } from '@/shared/store/toastStore';

import type { Runtime } from '../createRuntime';

interface RuntimeProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProviders({ runtime, children }: RuntimeProvidersProps): ReactElement {
  const systemPaletteName = use(PaletteContext);
  const appearance = useStore(runtime.preferencesStore, (state) => state.preferences.appearance);
  useEffect(() => runtime.services.systemUi.setColorScheme(appearance), [appearance, runtime]);

  return (
    <PaletteContext value={appearance === 'system' ? systemPaletteName : appearance}>
      <DatabaseContext value={runtime.database}>
        <ToastContext value={runtime.toastStore}>
          <HapticContext value={runtime.playHaptic}>
            <PreferencesContext value={runtime.preferencesStore}>
              <PondContext value={runtime.pondStore}>
                <SessionContext value={runtime.sessionStore}>
                  <PermissionContext value={runtime.permissionStore}>
                    <BackupContext value={runtime.backupStore}>
                      <SoundControllerContext value={runtime.soundController}>
                        <LinkDestinationContext value={runtime.linkDestinationStore}>
                          {children}
                        </LinkDestinationContext>
                      </SoundControllerContext>
                    </BackupContext>
                  </PermissionContext>
                </SessionContext>
              </PondContext>
            </PreferencesContext>
          </HapticContext>
        </ToastContext>
      </DatabaseContext>
    </PaletteContext>
  );
}
