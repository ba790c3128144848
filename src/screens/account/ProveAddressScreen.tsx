import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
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
        key={email}
        email={email}
        title={t('account.confirmIdentity')}
        reason={t('account.prove.reason')}
        onProved={navigation.goBack}
      />
      <Button
        variant="quiet"
        label={t('account.correct.offer')}
        onPress={() => navigation.navigate('CorrectAddress', { email })}
      />
    </ScrollScreen>
  );
}
