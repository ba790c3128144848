import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../hooks/useAction';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { Row } from './Layout';

interface Props {
  save: Action<[]>;
  hasChanges: boolean;
  label?: string;
}

/** The foot of a form screen: why the save failed, Cancel beside Save, and a question before input is lost. */
export function FormFooter({ save, hasChanges, label }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ErrorBanner error={save.error} />
      <Row wrap>
        <Button grow variant="secondary" label={t('common.cancel')} onPress={navigation.goBack} />
        <Button
          grow
          label={save.error ? t('common.retry') : (label ?? t('common.save'))}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      </Row>
      <DiscardGuard hasChanges={hasChanges} isSaving={save.isRunning} />
    </>
  );
}
