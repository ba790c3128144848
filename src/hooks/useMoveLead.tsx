import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../domain/model/lead';
import type { Stage } from '../../domain/model/workspace';
import { LostReasonSheet } from '../components/LostReasonSheet';
import { OptionSheet } from '../components/OptionSheet';
import { showToast } from '../components/Toasts';
import { useSession } from '../context/session';
import { useTeam } from '../context/team';
import { useErrorText } from './useErrorText';

/**
 * Moves leads between stages, asking why when the stage is a lost one. The caller
 * mounts `sheets`. Both functions keep their identity, so memoised cards can take them.
 */
export function useMoveLead() {
  const { t } = useTranslation();
  const { save } = useSession();
  const { stages, stagesById } = useTeam();
  const errorText = useErrorText();
  const [choosing, setChoosing] = useState<Lead | null>(null);
  const [losing, setLosing] = useState<{ lead: Lead; stage: Stage } | null>(null);

  const saveMove = useCallback(
    (lead: Lead, stage: Stage, lostReason: string | null) =>
      save({
        op: 'moveLead',
        payload: { leadId: lead.id, fromStageId: lead.stageId, toStageId: stage.id, lostReason },
      }).then(
        () => showToast(t('pipeline.moved', { name: lead.name, stage: stage.name })),
        error => showToast(errorText(error), 'danger'),
      ),
    [save, t, errorText],
  );

  const moveTo = useCallback(
    (lead: Lead, stageId: string) => {
      const stage = stagesById.get(stageId);
      if (!stage || stage.id === lead.stageId) return;
      if (stage.kind === 'lost') setLosing({ lead, stage });
      else saveMove(lead, stage, null);
    },
    [stagesById, saveMove],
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
      {losing && (
        <LostReasonSheet
          onDone={reason => {
            setLosing(null);
            saveMove(losing.lead, losing.stage, reason);
          }}
          onClose={() => setLosing(null)}
        />
      )}
    </>
  );

  const chooseStage: (lead: Lead) => void = setChoosing;
  return { chooseStage, moveTo, sheets };
}
