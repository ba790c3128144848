import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { space } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress?(): void;
}

export function FigureTile({ label, value, icon, tone = 'accent', onPress }: Props) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} onPress={onPress} style={styles.tile}>
      <View style={styles.content}>
        <Row>
          <Text variant="tag" color="muted" style={styles.label}>
            {label}
          </Text>
          <Icon icon={icon} color={tone} />
        </Row>
        <Text variant="figure">{value}</Text>
      </View>
    </Card>
  );
}

/** Lays tiles out two across. */
export function FigureGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '40%', padding: 0, overflow: 'hidden' },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  label: { flex: 1 },
});
