import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { canAssign } from '../../../domain/access';
import type { ImportChoices } from '../../../domain/importing/calls';
import { mapsNameAndContact } from '../../../domain/importing/fields';
import { createRowReader, type ReadRow } from '../../../domain/importing/readRow';
import { FALLBACK_SOURCE } from '../../../domain/leadFields/schema';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ProgressNote } from '../../components/ProgressNote';
import { ScrollScreen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useSlicedWork } from '../../hooks/useSlicedWork';
import { ColumnsCard } from './ColumnsCard';
import { destinationOf, type Draft } from './draft';

interface Props {
  draft: Draft;
  onChoose(changes: Partial<ImportChoices>): void;
  onRead(rows: ReadRow[]): void;
  onBack(): void;
}

export function MapStep({ draft, onChoose, onRead, onBack }: Props) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const team = useTeam();
  const work = useSlicedWork();
  const { table, choices, fileName, sheetName } = draft;
  const destination = destinationOf(team);
  const sources = [...new Set([...team.workspace.sources, FALLBACK_SOURCE])];
  const isComplete = mapsNameAndContact(choices.mapping);

  const check = useAction(async () => {
    const readRow = createRowReader(table, {
      ...destination,
      ...choices,
      language,
      now: Date.now(),
      offsetOn: day => dayjs(`${day} 12:00`).utcOffset(),
    });
    const rows: ReadRow[] = [];
    if (await work.run(table.rows, slice => rows.push(...slice.map(readRow)))) onRead(rows);
  });

  /** Stops a check that is under way, since it would preview the old choices. */
  function choose(changes: Partial<ImportChoices>) {
    work.stop();
    onChoose(changes);
  }

  const footer = (
    <>
      {!isComplete && <Banner tone="warning" text={t('importing.map.incomplete')} />}
      {check.isBusy && <ProgressNote text={t('importing.map.checking')} fraction={work.fraction} />}
      <ErrorBanner error={check.error} />
      <Row wrap>
        <Button grow variant="secondary" label={t('importing.map.otherFile')} onPress={onBack} />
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
      {sheetName !== null && <Banner text={t('importing.map.oneSheet', { name: sheetName })} />}
      <ColumnsCard
        table={table}
        mapping={choices.mapping}
        onChange={mapping => choose({ mapping })}
      />
      <Card title={t('importing.map.defaults')}>
        <SelectField
          label={t('importing.map.fallbackSource')}
          options={sources.map(source => ({ value: source, label: source }))}
          value={choices.fallbackSource}
          onChange={fallbackSource => choose({ fallbackSource })}
        />
        {canAssign(team.me) && (
          <SelectField<string | null>
            label={t('importing.map.owner')}
            options={[
              { value: null, label: t('importing.map.automatic') },
              ...destination.owners.map(owner => ({ value: owner.id, label: owner.displayName })),
            ]}
            value={choices.ownerId}
            onChange={ownerId => choose({ ownerId })}
          />
        )}
      </Card>
    </ScrollScreen>
  );
}
