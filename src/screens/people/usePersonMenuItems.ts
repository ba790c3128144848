import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import type { MenuItem } from '../../components/MenuSheet';

export function usePersonMenuItems({ id: leadId }: Lead): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      icon: CirclePlus,
      title: t('people.newDealFor'),
      onPress: () => navigation.navigate('NewDeal', { leadId }),
    },
    {
      icon: Merge,
      title: t('people.merge.action'),
      onPress: () => navigation.navigate('Merge', { leadId }),
    },
  ];
}
