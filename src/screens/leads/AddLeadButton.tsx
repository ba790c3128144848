import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PlusButton } from '../../components/PlusButton';

export const AddLeadButton = memo(() => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <PlusButton label={t('common.addLead')} onPress={() => navigation.navigate('LeadForm')} />;
});
