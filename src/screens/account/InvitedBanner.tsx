import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

export function InvitedBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon={Users}
      text={t('account.invitations.banner')}
      onPress={() => navigation.navigate('Invitations')}
    />
  );
}
