import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '../theme/palettes';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  color?: keyof Palette;
  /** Without the bordered tile, for use inside a card or a row. */
  bare?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

export function IconButton({ icon, label, onPress, color, bare, disabled, children }: Props) {
  const { colors } = useTheme();
  const tile = [styles.tile, { backgroundColor: colors.card, borderColor: colors.hairline }];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, !bare && tile]}
    >
      <Icon icon={icon} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  tile: { borderWidth: 1, borderRadius: radius.control },
});
