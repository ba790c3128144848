import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'aria-label' | 'disabled'> {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: LucideIcon;
  endIcon?: LucideIcon;
}

/** The pill is small, and the area that takes the tap is full size. */
export function Chip({ label, onPress, isSelected, icon, endIcon, ...rest }: Props) {
  const { colors } = useTheme();
  const ink = isSelected ? 'onFill' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <Touchable {...rest} aria-selected={isSelected} onPress={() => onPress()} style={styles.target}>
      <Row gap="xs" style={[styles.pill, surface]}>
        {icon && <Icon icon={icon} color={ink} size={size.smallIcon} />}
        <Text variant="body" color={ink} style={styles.label}>
          {label}
        </Text>
        {endIcon && <Icon icon={endIcon} color={ink} size={size.smallIcon} />}
      </Row>
    </Touchable>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    minHeight: size.chip,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
