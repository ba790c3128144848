import { useTranslation } from 'react-i18next';
import { FILE_LABELS, importLabels } from '../../../domain/importing/fields';
import type { ImportPlan } from '../../../domain/importing/plan';
import type { ReadRow } from '../../../domain/importing/readRow';
import { asNote, describeFields } from '../../../domain/leadFields/describe';
import { isFatal } from '../../../domain/leadFields/read';
import { formatPhone } from '../../../domain/wording/format';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import { useNames } from '../../hooks/useNames';
import { OUTCOME_LOOKS } from './CountTiles';
import { excerpt } from './excerpt';

const NOTE_LINES = 4;

interface Props {
  title: string;
  rows: ReadRow[];
  plan: ImportPlan;
  /** How many more there are than it shows. */
  moreRows?: number;
}

/** Rows as they were read, each with what will become of it and why. */
export function RowsCard({ title, rows, plan, moreRows = 0 }: Props) {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      {rows.map(row => (
        <Column key={row.number} gap="md">
          <Divider />
          <RowPreview row={row} plan={plan} />
        </Column>
      ))}
      {moreRows > 0 && <Text color="muted">{t('common.andMore', { count: moreRows })}</Text>}
    </Card>
  );
}

function RowPreview({ row, plan }: { row: ReadRow; plan: ImportPlan }) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { workspace } = useTeam();
  const { outcome, cause } = outcomeOf(row.number, plan);
  const labels = importLabels(workspace, language);
  const names = useNames();
  const keptAs = plan.kept.find(kept => kept.row === row.number)?.as;

  const { name, phone, email, city, source, status, score, ...others } = row.fields;
  const contact = [phone && formatPhone(phone), email, city].filter(Boolean).join(' · ');
  const { texts, stage, ownerId, note } = row;
  const said = {
    ...others,
    ...(texts.source && { source }),
    ...(texts.status && { status }),
    ...(texts.score && { score }),
  };
  const details = [
    { label: FILE_LABELS[language].stage, value: stage.name },
    ...(ownerId ? [{ label: FILE_LABELS[language].owner, value: names.member(ownerId) }] : []),
  ]
    .filter(() => outcome === 'created')
    .concat(describeFields(said, workspace, language));
  const badText = row.isMisaligned ? '' : row.problems.find(isFatal)?.text;

  return (
    <Column gap="xs">
      <Row spread wrap>
        <Text variant="tag" color="muted">
          {t('importing.preview.row', { number: row.number })}
        </Text>
        <Badge {...OUTCOME_LOOKS[outcome]} label={t(`importing.preview.counts.${outcome}`)} />
      </Row>
      {name !== '' && <Text variant="body">{name}</Text>}
      {contact !== '' && <Text color="muted">{contact}</Text>}
      {details.length > 0 && (
        <Text variant="caption" color="muted">
          {asNote(details)}
        </Text>
      )}
      {note !== '' && !cause && (
        <Text variant="caption" color="info" numberOfLines={NOTE_LINES}>
          {t('importing.preview.note', { text: note.split('\n').map(excerpt).join(' · ') })}
        </Text>
      )}
      {keptAs && (
        <Text variant="body" color="success">
          {t(`importing.keptAs.${keptAs}`)}
        </Text>
      )}
      {cause ? (
        <Text variant="body" color={OUTCOME_LOOKS[outcome].tone}>
          {t(`importing.causes.${cause}`)}
          {badText ? `: ${excerpt(badText)}` : ''}
        </Text>
      ) : (
        row.problems.map(({ field, text }) => (
          <Text key={field} variant="body" color="warning">
            {t('importing.preview.unread', { label: labels.get(field), text: excerpt(text) })}
          </Text>
        ))
      )}
    </Column>
  );
}

function outcomeOf(number: number, plan: ImportPlan) {
  for (const outcome of ['invalid', 'skipped'] as const) {
    const rejection = plan[outcome].find(({ row }) => row === number);
    if (rejection) return { outcome, cause: rejection.cause };
  }
  const isUpdate = plan.updates.some(({ row }) => row.number === number);
  return { outcome: isUpdate ? 'updated' : 'created', cause: null } as const;
}
