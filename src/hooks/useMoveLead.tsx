import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeToMove } from '../../domain/leads/moves';
import type { Lead } from '../../domain/model/lead';
import type { Stage } from '../../domain/model/workspace';
import { LeaveWonSheet } from '../components/LeaveWonSheet';
import { LostReasonSheet } from '../components/LostReasonSheet';
import { OptionSheet } from '../components/OptionSheet';
import { showToast } from '../components/Toasts';
import { useTeam } from '../context/team';
import { useErrorText } from './useErrorText';
import { useSaveWithUndo } from './useOfferUndo';

interface Move {
  lead: Lead;
  stage: Stage;
}

/**
 * Moves leads between stages, with Undo. It asks before a win is given up, and why a deal was
 * lost. The caller mounts `sheets`. Both functions keep their identity, so memoised cards can take them.
 */
export function useMoveLead() {
  const { t } = useTranslation();
  const saveWithUndo = useSaveWithUndo();
  const { stages, stagesById } = useTeam();
  const errorText = useErrorText();
  const [choosing, setChoosing] = useState<Lead | null>(null);
  const [leavingWon, setLeavingWon] = useState<Move | null>(null);
  const [losing, setLosing] = useState<Move | null>(null);

  const saveMove = useCallback(
    ({ lead, stage }: Move, lostReason: string | null) =>
      saveWithUndo(
        t('pipeline.moved', { name: lead.name, stage: stage.name }),
        changeToMove(lead, stage, lostReason),
      ).catch(error => showToast(errorText(error), 'danger')),
    [saveWithUndo, t, errorText],
  );

  const proceed = useCallback(
    (move: Move) => (move.stage.kind === 'lost' ? setLosing(move) : saveMove(move, null)),
    [saveMove],
  );

  const moveTo = useCallback(
    (lead: Lead, stageId: string) => {
      const stage = stagesById.get(stageId);
      if (!stage || stage.id === lead.stageId) return;
      if (lead.wonAt !== null && stage.kind !== 'won') setLeavingWon({ lead, stage });
      else proceed({ lead, stage });
    },
    [stagesById, proceed],
  );

  const sheets = (
    <>
      {choosing && (
        <OptionSheet
          title={t('pipeline.moveLead', { name: choosing.name })}
          options={stages.map(stage => ({ value: stage.id, label: stage.name }))}
          value={choosing.stageId}
          onPick={stageId => moveTo(choosing, stageId)}
          onClose={() => setChoosing(null)}
        />
      )}
      {leavingWon && (
        <LeaveWonSheet
          count={1}
          onConfirm={() => proceed(leavingWon)}
          onClose={() => setLeavingWon(null)}
        />
      )}
      {losing && (
        <LostReasonSheet
          onDone={reason => {
            setLosing(null);
            saveMove(losing, reason);
          }}
          onClose={() => setLosing(null)}
        />
      )}
    </>
  );

  const chooseStage: (lead: Lead) => void = setChoosing;
  return { chooseStage, moveTo, sheets };
}
