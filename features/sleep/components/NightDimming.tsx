import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES } from '@/shared/constants/palettes';

const { background } = PALETTES.sleep;

/** From top to bottom, with hexadecimal alpha. The koi stay visible in the lighter middle. */
const GRADIENT_COLORS = [`${background}33`, `${background}0D`, `${background}40`] as const;

/** Darkens the night pond enough for a bedroom. */
export function NightDimming(): ReactElement {
  return <LinearGradient colors={GRADIENT_COLORS} style={styles.dimming} />;
}

const styles = StyleSheet.create({
  dimming: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
