import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Mails from 'lucide-react-native/icons/mails';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canAssign, canDelete } from '../../../domain/access';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useIsOnline } from '../../hooks/useStore';
import { DestinationSheet, type DestinationKind, type Proposal } from './DestinationSheet';
import { TagSheet } from './TagSheet';
import type { BulkChoice, BulkRun } from './useBulkRun';
import type { Selection } from './useSelection';

/** The foot of the list while leads are being selected. */
export function SelectionBar({ selection, bulk }: { selection: Selection; bulk: BulkRun }) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<'menu' | 'tag' | DestinationKind | null>(null);
  const [proposal, setProposal] = useState<Proposal | null>(null);
  const { leads, isAllTicked } = selection;
  const count = leads.length;
  const close = () => setSheet(null);

  const item = (kind: BulkChoice['kind'], icon: MenuItem['icon']): MenuItem => ({
    icon,
    title: t(`bulk.actions.${kind}`),
    onPress: () => (kind === 'delete' ? propose({ choice: { kind } }) : setSheet(kind)),
  });

  // Apart from tagging, an action is hard to undo, so one stray tap must not start it.
  function propose(next: Proposal) {
    close();
    setProposal(next);
  }

  function start(choice: BulkChoice) {
    bulk.start(choice, leads);
    selection.end();
  }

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
          disabled={count === 0 || !isOnline}
          onPress={() => setSheet('menu')}
        />
      </Row>

      {sheet === 'menu' && (
        <MenuSheet
          title={t('common.leadCount', { count })}
          onClose={close}
          items={[
            canAssign(me) && item('reassign', UserRoundPen),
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
      {proposal && (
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
