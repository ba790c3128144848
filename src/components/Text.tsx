import { Text as NativeText, type TextProps } from 'react-native';
import type { Palette } from '../theme/palettes';
import { typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof Palette;
}

export function Text({ variant = 'paragraph', color = 'text', style, ...rest }: Props) {
  const { colors } = useTheme();
  return <NativeText {...rest} style={[typography[variant], { color: colors[color] }, style]} />;
}
