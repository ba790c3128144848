import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mergeSources } from '../../../../domain/setup/calls';
import { callServer } from '../../../api/callServer';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { showToast } from '../../../components/Toasts';
import { useTeam } from '../../../context/team';
import { useBackend } from '../../../hooks/useBackend';
import { useNames } from '../../../hooks/useNames';

export function MergeSourceCard({ source: from }: { source: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const names = useNames();
  const others = useTeam().workspace.sources.filter(source => source !== from);
  const [isChoosing, setIsChoosing] = useState(false);
  const [into, setInto] = useState<string | null>(null);

  async function merge(to: string) {
    await callServer(backend, mergeSources, { from, to });
    showToast(t('setup.sources.merged', { to: names.source(to) }));
    navigation.goBack();
  }

  return (
    <Card>
      <ListRow
        icon={Merge}
        title={t('setup.sources.merge')}
        detail={t('setup.sources.mergeHint')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('setup.sources.mergeInto', { from })}
          options={others.map(value => ({ value, label: names.source(value) }))}
          onPick={setInto}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {into !== null && (
        <ConfirmSheet
          title={t('setup.sources.mergeTitle', { from, to: names.source(into) })}
          message={t('setup.sources.mergeMessage', { from, to: names.source(into) })}
          confirmLabel={t('setup.sources.mergeAction')}
          onConfirm={() => merge(into)}
          onClose={() => setInto(null)}
        />
      )}
    </Card>
  );
}
