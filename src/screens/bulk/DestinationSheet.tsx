import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stage } from '../../../domain/model/workspace';
import { ListRow } from '../../components/ListRow';
import { LostReasonSheet } from '../../components/LostReasonSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { Sheet } from '../../components/Sheet';
import { useTeam } from '../../context/team';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { useNames } from '../../hooks/useNames';
import { SequencePicker } from '../sequences/SequencePicker';
import type { BulkChoice } from './useBulkRun';

export type DestinationKind = 'reassign' | 'move' | 'enrol';

/** An action that the member has yet to confirm. */
export interface Proposal {
  choice: Extract<BulkChoice, { kind: DestinationKind | 'delete' }>;
  /** Of the member, stage or sequence that the leads go to. */
  name?: string;
}

interface Props {
  count: number;
  onPick(proposal: Proposal): void;
  onClose(): void;
}

/** Asks which member, stage or sequence the leads go to. */
export function DestinationSheet({ kind, ...props }: Props & { kind: DestinationKind }) {
  const { t } = useTranslation();
  const names = useNames();
  const recipients = useAssigneeOptions();
  const { count, onPick, onClose } = props;

  switch (kind) {
    case 'reassign':
      return (
        <OptionSheet
          title={t('bulk.reassignTitle', { count })}
          options={recipients}
          onPick={ownerId => onPick({ choice: { kind, ownerId }, name: names.member(ownerId) })}
          onClose={onClose}
        />
      );
    case 'move':
      return <StageSheet {...props} />;
    case 'enrol':
      return (
        <SequencePicker
          onPick={({ id, name }, again) =>
            onPick({ choice: { kind, sequenceId: id, again }, name })
          }
          onClose={onClose}
        />
      );
  }
}

function StageSheet({ count, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { stages } = useTeam();
  const [lostStage, setLostStage] = useState<Stage>();
  const pick = ({ id, name }: Stage, lostReason: string | null) =>
    onPick({ choice: { kind: 'move', stageId: id, lostReason }, name });

  if (lostStage)
    return <LostReasonSheet onDone={reason => pick(lostStage, reason)} onClose={onClose} />;
  return (
    <Sheet title={t('bulk.moveTitle', { count })} onClose={onClose}>
      {stages.map(stage => (
        <ListRow
          key={stage.id}
          title={stage.name}
          onPress={() => (stage.kind === 'lost' ? setLostStage(stage) : pick(stage, null))}
        />
      ))}
    </Sheet>
  );
}
