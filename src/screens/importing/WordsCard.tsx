import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WordField, WordMeaning } from '../../../domain/importing/choices';
import { suggestMeaning } from '../../../domain/importing/suggestMeaning';
import { countWords, Vocabulary, withMatch } from '../../../domain/importing/words';
import { LEAD_STATUSES } from '../../../domain/leadFields/schema';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import { useTeam } from '../../context/team';
import { useNames } from '../../hooks/useNames';
import { destinationOf, type ChoiceProps } from './draft';
import { excerpt } from './excerpt';
import { useShownFirst } from './useShownFirst';

type MeaningOption = Option<WordMeaning | null>;

/** The sheet's own words for one field, each with its count and what it is taken to mean. */
export function WordsCard({ field, draft, onChoose }: ChoiceProps & { field: WordField }) {
  const { t } = useTranslation();
  const { table, choices } = draft;
  const [column] = choices.mapping[field] ?? [];
  const words = useMemo(
    () => (column === undefined ? [] : countWords(table, column)),
    [table, column],
  );
  const { shown, moreButton } = useShownFirst(words);
  const [openWord, setOpenWord] = useState<string>();
  const optionsFor = useMeaningOptions(field);
  const vocabulary = new Vocabulary(destinationOf(useTeam()), choices.words);
  if (words.length === 0) return null;

  function choiceFor(word: string) {
    const meaning = vocabulary.meaningOf(field, word);
    const options = optionsFor(word);
    const chosen = options.findIndex(
      ({ value }) => value?.field === meaning?.field && value?.value === meaning?.value,
    );
    return {
      options: options.map(({ label }, place) => ({ value: place, label })),
      value: chosen,
      label: options[chosen]?.label ?? '',
    };
  }

  function match(word: string, place: number) {
    const meaning = optionsFor(word)[place]?.value ?? null;
    onChoose({ words: withMatch(choices.words, { field, word, meaning }) });
  }

  return (
    <Card title={t(`importing.words.titles.${field}`)}>
      {shown.map(({ word, count }) => (
        <ListRow
          key={word}
          title={excerpt(word)}
          detail={t('importing.words.rows', { count })}
          badge={
            <Badge
              tone={vocabulary.isUnknown(field, word) ? 'warning' : 'success'}
              label={choiceFor(word).label}
            />
          }
          onPress={() => setOpenWord(word)}
        />
      ))}
      {moreButton}
      {openWord && (
        <OptionSheet
          {...choiceFor(openWord)}
          title={t('importing.words.question', { word: excerpt(openWord) })}
          onPick={place => match(openWord, place)}
          onClose={() => setOpenWord(undefined)}
        />
      )}
    </Card>
  );
}

function useMeaningOptions(field: WordField): (word: string) => MeaningOption[] {
  const { t } = useTranslation();
  const names = useNames();
  const destination = destinationOf(useTeam());
  const { stages, owners, workspace } = destination;
  const option = (meant: WordField, value: string, label: string) => ({
    value: { field: meant, value },
    label,
  });

  function meaningsOf(word: string): MeaningOption[] {
    if (field === 'owner') return owners.map(each => option('owner', each.id, each.displayName));
    if (field === 'source') {
      const listed = workspace.sources.map(source =>
        option('source', source, names.source(source)),
      );
      const own = suggestMeaning('source', word, destination)?.value;
      if (!own || workspace.sources.includes(own)) return listed;
      return [option('source', own, t('importing.words.newSource')), ...listed];
    }
    return [
      ...stages.map(({ id, name }) => option('stage', id, t('importing.words.stage', { name }))),
      ...LEAD_STATUSES.map(status =>
        option(
          'status',
          status,
          t('importing.words.status', { name: t(`common.statuses.${status}`) }),
        ),
      ),
    ];
  }
  return word => [{ value: null, label: t('importing.spare.note.label') }, ...meaningsOf(word)];
}
