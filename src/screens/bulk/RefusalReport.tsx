import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '../../../domain/lists';
import type { RefusalReason } from '../../../domain/refusal';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useRefusalText } from '../../hooks/useErrorText';
import type { Run } from './useBulkRun';

const NAMES_AT_A_TIME = 30;

interface Group {
  reason: RefusalReason;
  names: string[];
}

/** Names the leads that a bulk action left as they were, under each reason. */
export function RefusalReport({ run, onClose }: { run: Run; onClose(): void }) {
  const { t } = useTranslation();
  const groups = useMemo(() => groupsOf(run), [run]);
  const count = run.changedCount;
  return (
    <Sheet title={t('bulk.refused', { count: run.refused.length })} onClose={onClose}>
      {count > 0 && (
        <Banner
          tone="success"
          icon={CircleCheck}
          text={t(`bulk.done.${run.choice.kind}`, { count })}
        />
      )}
      {groups.map(group => (
        <RefusedGroup key={group.reason.code} {...group} />
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

function RefusedGroup({ reason, names }: Group) {
  const { t } = useTranslation();
  const refusalText = useRefusalText();
  const [shownCount, setShownCount] = useState(NAMES_AT_A_TIME);
  return (
    <Banner tone="danger" icon={CircleAlert} text={refusalText(reason)}>
      <Text>{names.slice(0, shownCount).join(', ')}</Text>
      {names.length > shownCount && (
        <Button
          variant="secondary"
          label={t('common.andMore', { count: names.length - shownCount })}
          onPress={() => setShownCount(shownCount + NAMES_AT_A_TIME)}
        />
      )}
    </Banner>
  );
}

function groupsOf({ leads, refused }: Run): Group[] {
  const leadsById = byId(leads);
  const groups = new Map<string, Group>();
  for (const { leadId, reason } of refused) {
    const group = groups.get(reason.code) ?? { reason, names: [] };
    group.names.push(leadsById.get(leadId)?.name ?? leadId);
    groups.set(reason.code, group);
  }
  return [...groups.values()];
}
