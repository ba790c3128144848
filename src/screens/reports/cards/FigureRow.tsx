import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';

interface Props {
  title: string;
  figure: string;
  detail?: string;
  /** Shown underneath, such as a bar. */
  children?: ReactNode;
}

/** A screen reader says the whole row at once. */
export function FigureRow({ title, figure, detail, children }: Props) {
  const label = detail ? `${title}: ${figure}, ${detail}` : `${title}: ${figure}`;
  return (
    <Column accessible aria-label={label} gap="xs">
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
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '45%', textAlign: 'right' },
});
