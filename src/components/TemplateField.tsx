import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import {
  fillTemplate,
  gapsIn,
  placeholderLabel,
  placeholderNames,
  toStoredTemplate,
  toTypedTemplate,
  unknownPlaceholders,
} from '../../domain/leads/placeholders';
import { textSchema } from '../../domain/schemas';
import { exampleLead } from '../../domain/sequences/exampleLead';
import { languageOf } from '../../domain/sequences/wording';
import { usePreferences } from '../context/PreferencesProvider';
import { useTeam } from '../context/team';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Chip } from './Chip';
import { Text } from './Text';
import { FormTextField, type FormTextFieldProps } from './TextField';

/** A form's rule for a TemplateField. It takes the typed template and gives the stored one. */
export function useTemplateSchema(maxLength: number) {
  const { t } = useTranslation();
  const { workspace } = useTeam();
  return textSchema(maxLength)
    .overwrite(typed => toStoredTemplate(typed, workspace))
    .max(maxLength)
    .superRefine((stored, context) => {
      const [name] = unknownPlaceholders(stored, workspace);
      if (name) context.addIssue(t('sequences.refusals.unknownPlaceholder', { name }));
    });
}

/**
 * A form's text field, with chips that put a placeholder at the cursor, and a
 * preview. Its value is a typed template: start it from `toTypedTemplate`.
 */
export function TemplateField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const { workspace } = useTeam();
  const { field } = useController({ control: props.control, name: props.name });
  const typed: string = field.value;
  const selection = useRef<{ start: number; end: number }>(null);
  const { language } = usePreferences();

  function insert(name: string) {
    const { start, end } = selection.current ?? { start: typed.length, end: typed.length };
    const head = `${typed.slice(0, start)}{${name}}`;
    selection.current = { start: head.length, end: head.length };
    field.onChange(head + typed.slice(end));
  }

  return (
    <View>
      <FormTextField
        {...props}
        onSelectionChange={event => {
          selection.current = event.nativeEvent.selection;
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        fadingEdgeLength={space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {placeholderNames(workspace).map(name => {
          const label = placeholderLabel(name, workspace, language);
          return (
            <Chip
              key={name}
              icon={Plus}
              label={label}
              aria-label={t('sequences.insert', { placeholder: label, field: props.label })}
              onPress={() => insert(name)}
            />
          );
        })}
      </ScrollView>
      <Preview typed={typed} />
    </View>
  );
}

/** Shows nothing for text that has no placeholder, and so goes out as it reads. */
function Preview({ typed }: { typed: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { me, workspace } = useTeam();
  const stored = toStoredTemplate(typed, workspace);
  const lead = exampleLead(workspace, Date.now());
  const context = { lead, ownerName: me.displayName, workspace, language: languageOf(typed) };
  const filled = fillTemplate(stored, context);
  if (filled === typed) return null;

  const unknown = unknownPlaceholders(stored, workspace);
  const mayBeBlank = gapsIn(stored, {
    ...context,
    lead: { ...BLANK_FIELDS, name: lead.name },
  }).find(name => !unknown.includes(name));

  return (
    <View style={[styles.preview, { backgroundColor: colors.accentWash }]}>
      <Text variant="tag" color="accent">
        {t('sequences.preview')}
      </Text>
      <Text>{filled}</Text>
      {mayBeBlank && (
        <Text variant="caption" color="muted">
          {t('quickMessages.fallbackHint', {
            example: toTypedTemplate(`{${mayBeBlank}|${t('quickMessages.otherWords')}}`, workspace),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm },
  preview: { gap: space.xs, padding: space.md, borderRadius: radius.control },
});
