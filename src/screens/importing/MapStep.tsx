import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { WORD_FIELDS } from '../../../domain/importing/choices';
import { mapsNameAndContact } from '../../../domain/importing/fields';
import { createRowReader, type ReadRow } from '../../../domain/importing/readRow';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ProgressNote } from '../../components/ProgressNote';
import { ScrollScreen } from '../../components/Screen';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useSlicedWork } from '../../hooks/useSlicedWork';
import { ColumnsCard } from './ColumnsCard';
import { DatesCard } from './DatesCard';
import { ClientsCard, DefaultsCard } from './DefaultsCard';
import { chosenTable, destinationOf, type ChoiceProps, type Choices, type Draft } from './draft';
import { SheetCard } from './SheetCard';
import { SpareColumnsCard } from './SpareColumnsCard';
import { WordsCard } from './WordsCard';

interface Props extends ChoiceProps {
  onOtherSheet(draft: Draft): void;
  onRead(rows: ReadRow[]): void;
  onBack(): void;
}

export function MapStep({ draft, onChoose, onOtherSheet, onRead, onBack }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const work = useSlicedWork();
  const { table, choices, fileName } = draft;
  const destination = destinationOf(team);
  const isComplete = mapsNameAndContact(choices.mapping);

  const check = useAction(async () => {
    const readRow = createRowReader(table, {
      ...destination,
      ...choices,
      now: Date.now(),
      offsetOn: day => dayjs(`${day} 12:00`).utcOffset(),
    });
    const rows: ReadRow[] = [];
    if (await work.run(chosenTable(draft).rows, slice => rows.push(...slice.map(readRow))))
      onRead(rows);
  });

  /** Stops a check that is under way, since it would preview the old choices. */
  function choose(changes: Partial<Choices>) {
    work.stop();
    onChoose(changes);
  }

  const footer = (
    <>
      {!isComplete && <Banner tone="warning" text={t('importing.map.incomplete')} />}
      {check.isBusy && <ProgressNote text={t('importing.map.checking')} fraction={work.fraction} />}
      <ErrorBanner error={check.error} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t(draft.isPhonebook ? 'importing.map.otherPeople' : 'importing.map.otherFile')}
          onPress={onBack}
        />
        <Button
          grow
          label={t('importing.map.preview')}
          disabled={!isComplete}
          isBusy={check.isBusy}
          onPress={check.run}
        />
      </Row>
    </>
  );

  return (
    <ScrollScreen
      title={t('importing.map.title')}
      subtitle={t('importing.map.file', { name: fileName, count: table.rows.length })}
      footer={footer}
    >
      <SheetCard draft={draft} onOpen={onOtherSheet} />
      <ClientsCard draft={draft} onChoose={choose} />
      <ColumnsCard
        table={table}
        mapping={choices.mapping}
        onChange={mapping => choose({ mapping })}
      />
      <SpareColumnsCard draft={draft} onChoose={choose} />
      <DatesCard draft={draft} onChoose={choose} />
      {WORD_FIELDS.map(field => (
        <WordsCard key={field} field={field} draft={draft} onChoose={choose} />
      ))}
      <DefaultsCard draft={draft} onChoose={choose} />
    </ScrollScreen>
  );
}
