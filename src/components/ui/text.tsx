import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Palette, TextVariant } from '@/constants/theme';
import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';

export type ColorName = Exclude<keyof Palette, 'background'>;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant);
  return (
    <NativeText
      allowFontScaling={false}
      style={[textStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
