import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="tag" color="muted">
        {label}
      </Text>
      {children}
      {note !== undefined && (
        <Text variant="caption" color={error ? 'danger' : 'muted'} aria-live="polite">
          {note}
        </Text>
      )}
    </Column>
  );
}

export function FieldBox({
  hasError,
  isFocused,
  children,
}: {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  const calmBorder = isFocused ? colors.accent : colors.fieldBorder;
  return (
    <Row
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: hasError ? colors.danger : calmBorder },
      ]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: size.field, gap: 0, borderWidth: 1, borderRadius: radius.control },
});
