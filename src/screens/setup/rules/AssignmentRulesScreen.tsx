import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { watchRules } from '../../../api/rules';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { RemoteView } from '../../../components/RemoteView';
import { ScrollScreen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useBackend } from '../../../hooks/useBackend';
import { useNow } from '../../../hooks/useNow';
import { useWatched } from '../../../hooks/useRemote';
import { RuleList } from './RuleList';
import { SampleLeadCard } from './SampleLeadCard';

export function AssignmentRulesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const now = useNow();
  const remote = useWatched(useMemo(() => watchRules(backend), [backend]));
  const add = () => navigation.navigate('RuleForm');

  return (
    <ScrollScreen
      title={t('settings.links.AssignmentRules')}
      subtitle={t('routing.subtitle')}
      footer={remote.data && <Button icon={Plus} label={t('routing.add')} onPress={add} />}
    >
      <RemoteView remote={remote}>
        {rules => (
          <>
            {rules.length === 0 ? (
              <Card>
                <EmptyState icon={Split} title={t('routing.none')} message={t('routing.pitch')} />
              </Card>
            ) : (
              <Text color="muted">{t('routing.intro')}</Text>
            )}
            <RuleList rules={rules} now={now} />
            <SampleLeadCard rules={rules} now={now} />
          </>
        )}
      </RemoteView>
    </ScrollScreen>
  );
}
