import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  blankVariables,
  type WhatsAppTemplate,
} from '../../../domain/integrations/whatsAppTemplate';
import { Banner } from '../../components/Banner';
import { Field } from '../../components/Field';
import { SelectField } from '../../components/SelectField';
import { TemplateField } from '../../components/TemplateField';
import { Text } from '../../components/Text';
import type { SequenceForm } from './useSequenceForm';

interface Props {
  control: SequenceForm['control'];
  index: number;
  /** Null while WhatsApp is not connected. */
  templates: WhatsAppTemplate[] | null;
}

const labelOf = ({ name, language }: WhatsAppTemplate) => `${name} (${language})`;

/** A step's template and its variables. Before WhatsApp is connected, a step holds only a draft. */
export function WhatsAppFields({ control, index, templates }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: `steps.${index}.template` });
  const draft = useController({ control, name: `steps.${index}.body` });
  const chosen = field.value;
  const listed = templates?.find(each => chosen && labelOf(each) === labelOf(chosen));

  function choose(label: string) {
    const template = templates?.find(each => labelOf(each) === label);
    if (!template) return;
    const isUnchanged =
      template === listed && template.header === chosen?.header && template.body === chosen.body;
    if (isUnchanged) return;
    field.onChange({ ...template, variables: blankVariables(template) });
    draft.field.onChange('');
  }

  function warning() {
    if (!templates) return t('sequences.step.needsWhatsApp');
    if (chosen && !listed) return t('sequences.template.gone', { name: chosen.name });
    return templates.length === 0 ? t('sequences.template.none') : null;
  }
  const warningText = warning();
  const text = chosen ? `${chosen.header}\n${chosen.body}`.trim() : draft.field.value;

  return (
    <>
      {warningText && <Banner tone="warning" text={warningText} />}
      {templates && (
        <SelectField
          label={t('sequences.template.label')}
          hint={t('sequences.template.hint')}
          error={draft.fieldState.error?.message}
          options={templates.map(each => ({
            value: labelOf(each),
            label: labelOf(each),
            detail: each.body,
          }))}
          value={listed && labelOf(listed)}
          onChange={choose}
        />
      )}
      {!templates && !chosen ? (
        <TemplateField
          multiline
          control={control}
          name={`steps.${index}.body`}
          label={t('sequences.step.body')}
        />
      ) : (
        text !== '' && (
          <Field label={t(chosen ? 'sequences.step.body' : 'sequences.template.draft')}>
            <Text selectable>{text}</Text>
          </Field>
        )
      )}
      {chosen?.variables.map(({ part, name }, place) => (
        <TemplateField
          key={`${text} ${part} ${name}`}
          control={control}
          name={`steps.${index}.template.variables.${place}.value`}
          label={`${t(`sequences.template.variables.${part}`)} {{${name}}}`}
        />
      ))}
    </>
  );
}
