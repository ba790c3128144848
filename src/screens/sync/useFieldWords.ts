import { useTranslation } from 'react-i18next';
import { describeFields } from '../../../domain/leadFields/describe';
import { UNDATED } from '../../../domain/model/lead';
import type { FieldValue } from '../../../domain/ops/conflicts';
import { formatCustomValue, formatDay, formatMoment } from '../../../domain/wording/format';
import { usePreferences } from '../../context/PreferencesProvider';
import { useLostReasonText } from '../../hooks/useLostReasonText';
import { useStoreSelector } from '../../hooks/useStore';
import { selectTeam } from '../../store/selectors/account';

/** Words for any field that an op can carry. It also works for a user who has left the workspace. */
export function useFieldWords() {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const lostReasonText = useLostReasonText();
  const team = useStoreSelector(selectTeam);
  const customField = (field: string) =>
    team?.workspace.customFields.find(each => field === `custom.${each.id}`);

  function label(field: string): string {
    return (
      customField(field)?.label ??
      t([`common.fields.${field}`, `sync.fields.${field}`], {
        defaultValue: t('sync.fields.other'),
      })
    );
  }

  function value(field: string, given: FieldValue): string {
    if (given === null || String(given) === '') return t('common.notSet');
    if (typeof given === 'boolean') return t(given ? 'common.yes' : 'common.no');
    if (typeof given === 'number' && field.endsWith('At'))
      return given === UNDATED ? t('common.notSet') : formatMoment(given, language);

    const text = String(given);
    if (field === 'stageId') return team?.stagesById.get(text)?.name ?? t('common.deletedStage');
    if (field === 'kind') return t(`tasks.kinds.${text}`, { defaultValue: text });
    if (field === 'ownerId' || field === 'assigneeId')
      return team?.membersById.get(text)?.displayName ?? t('common.formerMember');
    if (field === 'doneDay') return formatDay(text, language);
    if (field === 'lostReason') return lostReasonText(text);
    if (field === 'outcome') return t(`leadDetail.outcomes.${text}`, { defaultValue: text });
    const custom = customField(field);
    if (custom) return formatCustomValue(custom, text, language);
    return (team && describeFields({ [field]: given }, team.workspace, language)[0]?.value) ?? text;
  }

  return { label, value };
}
