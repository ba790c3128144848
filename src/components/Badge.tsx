import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { tint, type Tone } from '../theme/palettes';
import { radius, size, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint(colors[tone]) }]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text variant="tag" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: size.badge,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
