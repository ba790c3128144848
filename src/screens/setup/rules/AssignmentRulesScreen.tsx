import { useNavigation } from '@react-navigation/native';
import Split from 'lucide-react-native/icons/split';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { longestServingAdmin } from '../../../../domain/leads/assignment';
import { watchRules } from '../../../api/rules';
import { RemoteListScreen } from '../../../components/RemoteListScreen';
import { useTeam } from '../../../context/team';
import { useBackend } from '../../../hooks/useBackend';
import { useWatched } from '../../../hooks/useRemote';
import { RuleList } from './RuleList';

export function AssignmentRulesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { members } = useTeam();
  const remote = useWatched(useMemo(() => watchRules(backend), [backend]));

  return (
    <RemoteListScreen
      title={t('settings.links.AssignmentRules')}
      subtitle={t('setup.rules.fallback', { name: longestServingAdmin(members).displayName })}
      remote={remote}
      empty={{ icon: Split, title: t('setup.rules.none'), message: t('setup.rules.pitch') }}
      addLabel={t('setup.rules.add')}
      onAdd={() => navigation.navigate('RuleForm')}
    >
      {rules => <RuleList rules={rules} />}
    </RemoteListScreen>
  );
}
