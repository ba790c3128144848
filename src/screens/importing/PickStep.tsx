import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { csvFile } from '../../../domain/exporting/csv';
import { IMPORT_LIMITS } from '../../../domain/importing/limits';
import { sampleRows } from '../../../domain/importing/sampleRows';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useServices } from '../../context/services';
import { useToastedAction, type Action } from '../../hooks/useAction';
import { PastImports } from './PastImports';

export function PickStep({ pick }: { pick: Action<[]> }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { language } = usePreferences();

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
          onPress={() => pick.run()}
        />
        <Button variant="quiet" label={t('importing.pick.sample')} onPress={shareSample.run} />
      </Card>
      <PastImports />
    </ScrollScreen>
  );
}
