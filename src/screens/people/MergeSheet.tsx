import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addressesOf } from '../../../domain/leadFields/addresses';
import { personOf, type Lead } from '../../../domain/model/lead';
import { dayOf } from '../../../domain/occasions/occurrence';
import { linkDeals, mergeLeads } from '../../../domain/people/calls';
import { barToMerging, fitterToKeep } from '../../../domain/people/merge';
import { formatPhone } from '../../../domain/wording/format';
import { callServer } from '../../api/callServer';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StageBadge } from '../../components/LeadBadges';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { Tick } from '../../components/Toggles';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useIsOnline, useStoreSelector } from '../../hooks/useStore';
import { selectIsLeadPending } from '../../store/selectors/leads';
import { useDealWords } from './useDealWords';

interface Props {
  leads: readonly [Lead, Lead];
  /** Gets the lead that the member chose to keep, after a merge or after linking the two. */
  onDone(kept: Lead): void;
  onClose(): void;
}

/** Merges two saved leads, or makes them two deals of one person. Both need the server. */
export function MergeSheet({ leads, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const backend = useBackend();
  const words = useDealWords();
  const isOnline = useIsOnline();
  const isPending = useStoreSelector(state =>
    leads.some(({ id }) => selectIsLeadPending(state, id)),
  );
  const [first, second] = leads;
  const [keptId, setKeptId] = useState(fitterToKeep(first, second).id);
  const [kept, other] = keptId === first.id ? [first, second] : [second, first];

  async function send(call: typeof mergeLeads, confirmation: string) {
    await callServer(backend, call, { keptId, otherId: other.id });
    showToast(confirmation);
    onDone(kept);
  }
  const merge = useAction(() =>
    send(mergeLeads, t('leadForm.duplicate.merged', { name: kept.name })),
  );
  const link = useAction(() => send(linkDeals, t('people.merge.linked')));
  const bar = barToMerging(kept, other, Date.now(), dayOf);
  const canSend = isOnline && !isPending && !merge.isBusy && !link.isBusy;

  return (
    <Sheet title={t('people.merge.which')} onClose={onClose}>
      {leads.map(lead => (
        <ListRow
          key={lead.id}
          role="radio"
          aria-checked={lead.id === keptId}
          start={<Tick round isChecked={lead.id === keptId} />}
          title={lead.name}
          detail={[
            ...addressesOf(lead).map(formatPhone),
            words.facts(lead, words.title(lead)),
          ].join('\n')}
          badge={<StageBadge stageId={lead.stageId} />}
          end={null}
          onPress={() => setKeptId(lead.id)}
        />
      ))}
      {bar ? (
        <Banner tone="warning" text={t(`people.refusals.${bar}`)} />
      ) : (
        <Text color="muted">{t('people.merge.effect')}</Text>
      )}
      {!isOnline && <Banner tone="muted" icon={WifiOff} text={t('people.merge.offline')} />}
      {isOnline && isPending && <Banner icon={CloudUpload} text={t('people.merge.pending')} />}
      <ErrorBanner error={merge.error ?? link.error} />
      <Button
        label={t('people.merge.confirm')}
        disabled={!canSend || bar !== null}
        isBusy={merge.isBusy}
        onPress={merge.run}
      />
      {personOf(first) !== personOf(second) && (
        <Button
          variant="secondary"
          label={t('people.merge.link')}
          disabled={!canSend}
          isBusy={link.isBusy}
          onPress={link.run}
        />
      )}
    </Sheet>
  );
}
