import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function PipelineScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Pipeline')}>{null}</Screen>;
}
