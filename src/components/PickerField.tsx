import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  /** The chosen value in words, or null for none. */
  text: string | null;
  icon?: LucideIcon;
  onPress(): void;
  onClear?(): void;
}

/** A field that opens something to choose its value in. */
export function PickerField({ text, icon = ChevronDown, onPress, onClear, ...field }: Props) {
  const { t } = useTranslation();
  const shown = text ?? t('common.notSet');
  const canClear = text !== null && onClear !== undefined;
  return (
    <Field {...field}>
      <FieldBox hasError={field.error !== undefined}>
        <Touchable aria-label={`${field.label}: ${shown}`} onPress={onPress} style={styles.opener}>
          <Text variant="input" color={text === null ? 'muted' : 'text'} style={styles.text}>
            {shown}
          </Text>
          {!canClear && <Icon icon={icon} color="muted" />}
        </Touchable>
        {canClear && (
          <IconButton
            bare
            icon={X}
            color="muted"
            label={t('common.clearField', { label: field.label })}
            onPress={onClear}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
});
