import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { tint } from '../theme/palettes';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'aria-label' | 'style'> {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: LucideIcon;
  isBusy?: boolean;
  /** Shares a row with its neighbours. In a wrapping row, large text moves it to a line of its own. */
  grow?: boolean;
}

const INKS = { primary: 'onFill', secondary: 'text', quiet: 'accent', danger: 'danger' } as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  grow,
  disabled,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const ink = INKS[variant];
  const surface = {
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.card, borderColor: colors.line },
    quiet: styles.quiet,
    danger: { backgroundColor: tint(colors.danger) },
  }[variant];

  return (
    <Touchable
      {...rest}
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, surface, grow && styles.grow, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={18} />
      )}
      <Text variant="body" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  quiet: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
