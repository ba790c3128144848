import GitCompare from 'lucide-react-native/icons/git-compare';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { conflictNoteDismissed, type ConflictNote } from '../../store/conflictNotes';
import { useFieldWords } from './useFieldWords';

export function ConflictCard({ note }: { note: ConflictNote }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const words = useFieldWords();
  const wording = note.isKeptLead ? 'sync.keptLead' : 'sync.conflict';
  return (
    <Card>
      <ListRow
        icon={GitCompare}
        tone="warning"
        title={t(`${wording}.title`)}
        detail={note.subject}
      />
      {note.isKeptLead && <Text variant="body">{t('sync.keptLead.why')}</Text>}
      {note.conflicts.map(({ field, mine, theirs, isOverOtherPhone }) => (
        <Column key={field}>
          <Text variant="label" color="muted">
            {words.label(field)}
          </Text>
          <Text variant="body">{t(`${wording}.kept`, { value: words.value(field, theirs) })}</Text>
          <Text color="muted" selectable>
            {t(isOverOtherPhone ? 'sync.conflict.otherPhone' : `${wording}.yours`, {
              value: words.value(field, mine),
            })}
          </Text>
        </Column>
      ))}
      <Button
        variant="secondary"
        label={t('sync.conflict.dismiss')}
        onPress={() => dispatch(conflictNoteDismissed(note.id))}
      />
    </Card>
  );
}
