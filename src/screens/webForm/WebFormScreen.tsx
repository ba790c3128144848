import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { watchWebForm } from '../../api/webForm';
import { Button } from '../../components/Button';
import { RemoteView } from '../../components/RemoteView';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useBackend } from '../../hooks/useBackend';
import { useWatched } from '../../hooks/useRemote';
import { FormSummaryCard } from './FormSummaryCard';
import { ReplaceLinkCard } from './ReplaceLinkCard';
import { ShareFormCard } from './ShareFormCard';

export function WebFormScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const remote = useWatched(useMemo(() => watchWebForm(backend), [backend]));

  return (
    <ScrollScreen title={t('webForm.title')} subtitle={t('webForm.subtitle')}>
      <RemoteView remote={remote}>
        {form => {
          const edit = () => navigation.navigate('WebFormEditor', { form });
          return form ? (
            <>
              <ShareFormCard form={form} />
              <FormSummaryCard form={form} onEdit={edit} />
              <ReplaceLinkCard />
            </>
          ) : (
            <EmptyState
              icon={Globe}
              title={t('webForm.none.title')}
              message={t('webForm.none.message')}
            >
              <Button label={t('webForm.create')} onPress={edit} />
            </EmptyState>
          );
        }}
      </RemoteView>
    </ScrollScreen>
  );
}
