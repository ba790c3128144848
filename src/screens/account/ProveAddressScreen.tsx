import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/Screen';
import { useTeam } from '../../context/team';
import { ProveAddressCard } from './ProveAddressCard';

export function ProveAddressScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useTeam().me;
  return (
    <ScrollScreen title={t('account.prove.title')} subtitle={email}>
      <ProveAddressCard
        email={email}
        title={t('account.confirmIdentity')}
        reason={t('account.prove.reason')}
        onProved={navigation.goBack}
      />
    </ScrollScreen>
  );
}
