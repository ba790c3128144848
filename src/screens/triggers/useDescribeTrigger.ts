import BellRing from 'lucide-react-native/icons/bell-ring';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mails from 'lucide-react-native/icons/mails';
import Webhook from 'lucide-react-native/icons/webhook';
import { useTranslation } from 'react-i18next';
import { toTypedTemplate } from '../../../domain/leads/placeholders';
import { isRelative, type Trigger } from '../../../domain/triggers/trigger';
import type { ListRowProps } from '../../components/ListRow';
import { useTeam } from '../../context/team';
import { useSequences } from '../sequences/useSequences';
import { useWebhooks } from '../webhooks/useWebhooks';

const ICONS = { createTask: ListChecks, enrolSequence: Mails, notify: BellRing, webhook: Webhook };

type Target = Pick<ListRowProps, 'detail'> & { isBroken?: boolean };

/** A trigger as a row. One whose sequence or webhook has gone, or is off, says so. */
export function useDescribeTrigger(): (trigger: Trigger) => ListRowProps & Target {
  const { t } = useTranslation();
  const { membersById, workspace } = useTeam();
  const sequences = useSequences().data;
  const webhooks = useWebhooks().data;

  function nameOf(recipient: string) {
    if (isRelative(recipient)) return t(`triggers.recipients.${recipient}`);
    const member = membersById.get(recipient);
    return member?.active ? member.displayName : t('triggers.recipients.owner');
  }

  function targetOf({ action, params }: Trigger): Target {
    switch (action) {
      case 'createTask':
        return {
          detail: `${toTypedTemplate(params.title, workspace)} · ${nameOf(params.recipient)}`,
        };
      case 'notify':
        return { detail: nameOf(params.recipient) };
      case 'enrolSequence':
        return namedIn(sequences, params.sequenceId, t('sequences.refusals.sequenceGone'));
      case 'webhook': {
        const off = webhooks?.find(({ id, enabled }) => id === params.webhookId && !enabled);
        if (off) return { detail: t('triggers.webhookOff', { name: off.name }), isBroken: true };
        return namedIn(webhooks, params.webhookId, t('webhooks.refusals.webhookGone'));
      }
    }
  }

  return trigger => ({
    ...targetOf(trigger),
    icon: ICONS[trigger.action],
    title: t(`triggers.actions.${trigger.action}`),
  });
}

function namedIn(
  list: { id: string; name: string }[] | undefined,
  id: string,
  gone: string,
): Target {
  if (!list) return {};
  const found = list.find(each => each.id === id);
  return found ? { detail: found.name } : { detail: gone, isBroken: true };
}
