import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { space } from '../../../theme/tokens';

interface Props {
  title: string;
  figure: string;
  detail?: string;
  onPress?(): void;
  /** Shown underneath, such as a bar. */
  children?: ReactNode;
}

/** A screen reader says the whole row at once. */
export function FigureRow({ title, figure, detail, onPress, children }: Props) {
  const label = detail ? `${title}: ${figure}, ${detail}` : `${title}: ${figure}`;
  const content = (
    <>
      <Row gap="md">
        <Column grow>
          <Text variant="body">{title}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </Column>
        <Text variant="cardTitle" style={styles.figure}>
          {figure}
        </Text>
        {onPress && <Icon icon={ChevronRight} color="muted" />}
      </Row>
      {children}
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <Column accessible aria-label={label} style={styles.row}>
      {content}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space.xs },
  figure: { maxWidth: '45%', textAlign: 'right' },
});
