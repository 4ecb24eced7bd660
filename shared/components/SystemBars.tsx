import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

interface SystemBarsProps {
  isTopLight: boolean;
  isBottomLight: boolean;
}

/** Colors the icons of the status bar and Android's navigation bar for what lies behind them. */
export function SystemBars({ isTopLight, isBottomLight }: SystemBarsProps): ReactElement {
  return (
    <>
      <StatusBar animated style={isTopLight ? 'dark' : 'light'} />
      <NavigationBar style={isBottomLight ? 'dark' : 'light'} />
    </>
  );
}
