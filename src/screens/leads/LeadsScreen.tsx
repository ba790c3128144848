import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function LeadsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Leads')}>{null}</Screen>;
}
