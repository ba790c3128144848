import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { IconTile } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<
  ViewProps,
  'style' | 'children' | 'aria-label' | 'accessible' | 'testID'
> {
  title?: string;
  icon?: LucideIcon;
  /** Sits at the right of the title. */
  action?: ReactNode;
  onPress?(): void;
}

export function Card({ title, icon, action, onPress, style, children, ...rest }: Props) {
  const { colors } = useTheme();
  const surface = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.hairline },
    style,
  ];
  const content = (
    <>
      {title !== undefined && (
        <Row gap="md">
          {icon && <IconTile icon={icon} />}
          <Text variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </>
  );

  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={surface}>
      {content}
    </Touchable>
  ) : (
    <View {...rest} style={surface}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, padding: space.lg, gap: space.md },
  title: { flex: 1 },
});
