import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_FAMILIES } from '@/shared/constants/typography';
import { usePalette } from '@/shared/hooks/usePalette';

const LINE_HEIGHT_RATIO = 1.16;
const LETTER_SPACING_RATIO = -0.02;

/** The only text that ignores the system font scale: `size` is chosen to fit its ring. */
export function LargeNumeral({ size, ...textProps }: TextProps & { size: number }): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.numeral,
        {
          color: palette.text,
          fontSize: size,
          letterSpacing: size * LETTER_SPACING_RATIO,
          lineHeight: size * LINE_HEIGHT_RATIO,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeral: {
    fontFamily: FONT_FAMILIES.extraLight,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
