import AtSign from 'lucide-react-native/icons/at-sign';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { suggestedMentions, withMention } from '../../../domain/leads/mentions';
import type { Member } from '../../../domain/model/member';
import { Chip, ChipGroup } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { FormTextField } from '../../components/TextField';

const MOST_SUGGESTED = 6;

interface Props {
  control: Control<{ summary: string }>;
  /** Those whom an @ may name. */
  colleagues: readonly Member[];
}

export function NoteField({ control, colleagues }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'summary' });
  // Counted from the end, where it stays put as the member types or a name is put in.
  const [afterCursor, setAfterCursor] = useState(0);
  const cursor = Math.max(0, field.value.length - afterCursor);
  const head = field.value.slice(0, cursor);
  const setHead = (text: string) => field.onChange(text + field.value.slice(cursor));
  const suggested = suggestedMentions(head, colleagues).slice(0, MOST_SUGGESTED);

  return (
    <Column>
      <FormTextField
        multiline
        control={control}
        name="summary"
        label={t('leadDetail.types.note')}
        hint={t('leadDetail.note.hint')}
        onSelectionChange={({ nativeEvent }) =>
          setAfterCursor(Math.max(0, field.value.length - nativeEvent.selection.end))
        }
      />
      <ChipGroup>
        {suggested.map(member => (
          <Chip
            key={member.id}
            icon={AtSign}
            label={member.displayName}
            onPress={() => setHead(withMention(head, member))}
          />
        ))}
        {suggested.length === 0 && colleagues.length > 0 && (
          <Chip
            icon={AtSign}
            label={t('leadDetail.note.mention')}
            onPress={() => setHead(/\S$/.test(head) ? `${head} @` : `${head}@`)}
          />
        )}
      </ChipGroup>
    </Column>
  );
}
