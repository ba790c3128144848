import { toBase64 } from '@exodus/bytes/base64.js';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { csvFile } from '../../../domain/exporting/csv';
import { readWorkbook } from '../../../domain/importing/calls';
import { checkFileSize, IMPORT_LIMITS } from '../../../domain/importing/limits';
import { isWorkbook, readCsv } from '../../../domain/importing/readCsv';
import { sampleRows } from '../../../domain/importing/sampleRows';
import { suggestMapping } from '../../../domain/importing/suggestMapping';
import { FALLBACK_SOURCE } from '../../../domain/leadFields/schema';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useServices } from '../../context/services';
import { useTeam } from '../../context/team';
import { useAction, useToastedAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { newId } from '../../utils/newId';
import { destinationOf, type Draft } from './draft';
import { PastImports } from './PastImports';

export function PickStep({ onPick }: { onPick(draft: Draft): void }) {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const { language } = usePreferences();
  const backend = useBackend();
  const team = useTeam();

  const pick = useAction(async () => {
    const file = await files.pick();
    if (!file) return;
    checkFileSize(file.size);
    const bytes = await file.read();
    const contents = isWorkbook(bytes)
      ? await callServer(backend, readWorkbook, { base64: toBase64(bytes) })
      : { table: readCsv(bytes), sheetName: null };
    onPick({
      ...contents,
      importId: newId(),
      fileName: file.name.slice(0, IMPORT_LIMITS.fileName),
      choices: {
        mapping: suggestMapping(contents.table, destinationOf(team)),
        fallbackSource: FALLBACK_SOURCE,
        ownerId: team.me.role === 'admin' ? null : team.me.id,
        updatesExisting: false,
      },
    });
  });

  const shareSample = useToastedAction(() =>
    sharing.shareFile(csvFile('DealDori-sample', sampleRows(language))),
  );

  return (
    <ScrollScreen title={t('importing.title')}>
      <Card icon={FileSpreadsheet} title={t('importing.pick.title')}>
        <Text>{t('importing.pick.message')}</Text>
        <Text color="muted">{t('importing.pick.rules', IMPORT_LIMITS)}</Text>
        <ErrorBanner error={pick.error} />
        <Button
          icon={FileUp}
          label={t(pick.isBusy ? 'importing.pick.reading' : 'importing.pick.choose')}
          isBusy={pick.isBusy}
          onPress={pick.run}
        />
        <Button variant="quiet" label={t('importing.pick.sample')} onPress={shareSample.run} />
      </Card>
      <PastImports />
    </ScrollScreen>
  );
}
