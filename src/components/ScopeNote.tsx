import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useCarriedScope } from '../hooks/useCarriedScope';
import { Banner } from './Banner';

/** Goes above any figure drawn from the phone's leads. It shows only if those are some members' and not all. */
export function ScopeNote() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useCarriedScope();
  if (names === null) return null;
  return (
    <Banner
      icon={Users}
      text={t('sync.scope.note', { names })}
      onPress={() => navigation.navigate('CarriedLeads')}
    />
  );
}
