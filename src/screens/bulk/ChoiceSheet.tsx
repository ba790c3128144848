import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assignableMembers } from '../../../domain/access';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Sheet } from '../../components/Sheet';
import { useTeam } from '../../context/team';
import { LostReasonSheet } from '../pipeline/LostReasonSheet';
import { SequencePicker } from '../sequences/SequencePicker';
import { TagSheet } from './TagSheet';
import type { BulkChoice } from './useBulkRun';

interface Props {
  count: number;
  onChoose(choice: BulkChoice): void;
  onClose(): void;
}

/** Asks what an action still needs: a member, a stage, tags, a sequence, or a last "yes". */
export function ChoiceSheet({ kind, ...props }: Props & { kind: BulkChoice['kind'] }) {
  const { t } = useTranslation();
  const { me, members } = useTeam();
  const { count, onChoose, onClose } = props;

  switch (kind) {
    case 'reassign':
      return (
        <OptionSheet
          title={t('bulk.reassignTitle', { count })}
          options={assignableMembers(me, members).map(member => ({
            value: member.id,
            label: member.displayName,
            detail: t(`common.roles.${member.role}`),
          }))}
          onPick={ownerId => onChoose({ kind, ownerId })}
          onClose={onClose}
        />
      );
    case 'move':
      return <StageSheet {...props} />;
    case 'tag':
      return <TagSheet count={count} onDone={tags => onChoose({ kind, tags })} onClose={onClose} />;
    case 'enrol':
      return (
        <SequencePicker onPick={({ id }) => onChoose({ kind, sequenceId: id })} onClose={onClose} />
      );
    case 'delete':
      return (
        <ConfirmSheet
          isDestructive
          title={t('bulk.deleteTitle', { count })}
          message={t('bulk.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => onChoose({ kind })}
          onClose={onClose}
        />
      );
  }
}

function StageSheet({ count, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { stages } = useTeam();
  const [lostStageId, setLostStageId] = useState<string>();
  const move = (stageId: string, lostReason: string | null) =>
    onChoose({ kind: 'move', stageId, lostReason });

  if (lostStageId)
    return <LostReasonSheet onDone={reason => move(lostStageId, reason)} onClose={onClose} />;
  return (
    <Sheet title={t('bulk.moveTitle', { count })} onClose={onClose}>
      {stages.map(({ id, name, kind }) => (
        <ListRow
          key={id}
          title={name}
          onPress={() => (kind === 'lost' ? setLostStageId(id) : move(id, null))}
        />
      ))}
    </Sheet>
  );
}
