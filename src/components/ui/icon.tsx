import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** One of `fixedColors`, for an icon on gold or on art. */
  fixedColor?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text', fixedColor }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={fixedColor ?? colors[color]} />;
}
