import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';

export function NothingToday({ hasLeads }: { hasLeads: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card icon={CalendarCheck} title={t('home.nothingToday')}>
      <Text color="muted">{t(hasLeads ? 'home.setFollowUps' : 'home.getStarted')}</Text>
      <Row wrap>
        <Button
          grow
          variant={hasLeads ? 'secondary' : 'primary'}
          icon={Plus}
          label={t('common.addLead')}
          onPress={() => navigation.navigate('LeadForm')}
        />
        {!hasLeads && (
          <Button
            grow
            variant="secondary"
            icon={FileUp}
            label={t('home.importLeads')}
            onPress={() => navigation.navigate('Import')}
          />
        )}
      </Row>
    </Card>
  );
}
