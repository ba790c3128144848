import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';

/** The ways in and out for portals and Zapier, among the other integrations. */
export function PortalsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = t('portals.card', { returnObjects: true });
  return (
    <Card icon={Zap} title={words.title}>
      <ListRow {...words.in} onPress={() => navigation.navigate('Portals')} />
      <Divider />
      <ListRow {...words.out} onPress={() => navigation.navigate('Webhooks')} />
    </Card>
  );
}
