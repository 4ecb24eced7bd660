import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/shared/constants/palettes';
import { TEXT_VARIANTS, type TextVariant } from '@/shared/constants/typography';
import { useAccessibilitySettings } from '@/shared/hooks/useAccessibilitySettings';
import { usePalette } from '@/shared/hooks/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Applies the system font scale itself, so that layouts and text read the same scale. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useAccessibilitySettings();
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        {
          color: palette[color],
          flexShrink: 1,
          fontFamily,
          fontSize: fontSize * fontScale,
          lineHeight: lineHeight * fontScale,
          textAlign: isCentered ? 'center' : 'auto',
        },
        style,
      ]}
    />
  );
}
