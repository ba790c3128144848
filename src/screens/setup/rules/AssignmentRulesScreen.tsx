import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SETUP_LIMITS } from '../../../../domain/setup/limits';
import { watchRules } from '../../../api/rules';
import { RemoteView } from '../../../components/RemoteView';
import { ScrollScreen } from '../../../components/Screen';
import { useBackend } from '../../../hooks/useBackend';
import { useWatched } from '../../../hooks/useRemote';
import { AddButton } from '../AddButton';
import { RuleList } from './RuleList';

export function AssignmentRulesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const remote = useWatched(useMemo(() => watchRules(backend), [backend]));

  return (
    <ScrollScreen
      title={t('settings.links.AssignmentRules')}
      footer={
        remote.data && (
          <AddButton
            label={t('setup.rules.add')}
            isFull={remote.data.length >= SETUP_LIMITS.rules}
            fullText={t('setup.refusals.tooManyRules', { max: SETUP_LIMITS.rules })}
            onPress={() => navigation.navigate('RuleForm')}
          />
        )
      }
    >
      <RemoteView remote={remote}>{rules => <RuleList rules={rules} />}</RemoteView>
    </ScrollScreen>
  );
}
