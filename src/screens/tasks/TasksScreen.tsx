import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function TasksScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Tasks')}>{null}</Screen>;
}
