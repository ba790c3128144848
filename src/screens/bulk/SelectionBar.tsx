import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flame from 'lucide-react-native/icons/flame';
import Mails from 'lucide-react-native/icons/mails';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canAssign, canDelete } from '../../../domain/access';
import { LEADS_PER_PART } from '../../../domain/bulk/calls';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { LeaveWonSheet } from '../../components/LeaveWonSheet';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useIsSolo } from '../../hooks/useIsSolo';
import { useIsOnline } from '../../hooks/useStore';
import { useRoundMenuItems } from '../workThrough/useRoundMenuItems';
import { DestinationSheet, type Proposal } from './DestinationSheet';
import { EditSheet } from './EditSheet';
import { TagSheet } from './TagSheet';
import type { BulkChoice, BulkRun } from './useBulkRun';
import { useQueuedEdit } from './useQueuedEdit';
import type { Selection } from './useSelection';

/** The foot of the list while leads are being selected. */
export function SelectionBar({ selection, bulk }: { selection: Selection; bulk: BulkRun }) {
  const { t } = useTranslation();
  const { me, stagesById } = useTeam();
  const isSolo = useIsSolo();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<'menu' | Exclude<BulkChoice['kind'], 'delete'> | null>(null);
  const [proposal, setProposal] = useState<Proposal | null>(null);
  const { leads, isAllTicked } = selection;
  const count = leads.length;
  const close = () => setSheet(null);

  const roundItems = useRoundMenuItems(leads, selection.end);
  const queuedEdit = useQueuedEdit();
  const goesByQueue = (kind: BulkChoice['kind']) =>
    ['status', 'followUp', 'move'].includes(kind) && count <= LEADS_PER_PART;

  const item = (kind: BulkChoice['kind'], icon: MenuItem['icon']): MenuItem => ({
    icon,
    disabled: !isOnline && !goesByQueue(kind),
    title: t(`bulk.actions.${kind}`),
    onPress: () => (kind === 'delete' ? propose({ choice: { kind } }) : setSheet(kind)),
  });

  // These actions are hard to undo, so one stray tap must not start one.
  function propose(next: Proposal) {
    close();
    setProposal(next);
  }

  function start(choice: BulkChoice) {
    if (choice.kind !== 'enrol' && goesByQueue(choice.kind)) queuedEdit.run(choice, leads);
    else bulk.start(choice, leads);
    selection.end();
  }

  const leavesWon =
    proposal?.choice.kind === 'move' && stagesById.get(proposal.choice.stageId)?.kind !== 'won';
  const winsUndone = leavesWon ? leads.filter(lead => lead.wonAt !== null).length : 0;

  return (
    <>
      {!isOnline && (
        <Text variant="caption" color="muted">
          {t('bulk.needsConnection')}
        </Text>
      )}
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t(isAllTicked ? 'bulk.selectNone' : 'bulk.selectAll')}
          onPress={isAllTicked ? selection.tickNone : selection.tickAll}
        />
        <Button
          grow
          label={t('bulk.chooseAction')}
          disabled={count === 0}
          onPress={() => setSheet('menu')}
        />
      </Row>

      {sheet === 'menu' && (
        <MenuSheet
          title={t('common.leadCount', { count })}
          onClose={close}
          items={[
            ...roundItems,
            item('status', Flame),
            item('followUp', CalendarClock),
            canAssign(me) && !isSolo && item('reassign', UserRoundPen),
            item('move', ArrowRightLeft),
            item('tag', Tag),
            item('enrol', Mails),
            leads.some(lead => canDelete(me, lead)) && { ...item('delete', Trash), tone: 'danger' },
          ]}
        />
      )}
      {sheet === 'tag' && (
        <TagSheet count={count} onDone={tags => start({ kind: 'tag', tags })} onClose={close} />
      )}
      {(sheet === 'reassign' || sheet === 'move' || sheet === 'enrol') && (
        <DestinationSheet kind={sheet} count={count} onPick={propose} onClose={close} />
      )}
      {(sheet === 'status' || sheet === 'followUp') && (
        <EditSheet kind={sheet} count={count} onPick={start} onClose={close} />
      )}
      {proposal && winsUndone > 0 && (
        <LeaveWonSheet
          count={winsUndone}
          onConfirm={() => start(proposal.choice)}
          onClose={() => setProposal(null)}
        />
      )}
      {proposal && winsUndone === 0 && (
        <ConfirmSheet
          isDestructive={proposal.choice.kind === 'delete'}
          title={t(`bulk.confirm.${proposal.choice.kind}.title`, { count, name: proposal.name })}
          message={t(`bulk.confirm.${proposal.choice.kind}.message`)}
          confirmLabel={t(`bulk.confirm.${proposal.choice.kind}.action`)}
          onConfirm={() => start(proposal.choice)}
          onClose={() => setProposal(null)}
        />
      )}
    </>
  );
}
