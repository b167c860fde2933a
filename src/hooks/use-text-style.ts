import { textStyles, type TextVariant } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

/** The variant at the user's text size. Pair it with `allowFontScaling={false}`, or the system scales it twice. */
export function useTextStyle(variant: TextVariant) {
  const { fontFamily, fontSize, lineHeight, maxScale } = textStyles[variant];
  const scale = Math.min(useLayout().textScale, maxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
