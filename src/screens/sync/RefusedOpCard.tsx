import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldValue } from '../../../domain/ops/conflicts';
import type { Change, LeadEdit } from '../../../domain/ops/op';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { useRefusalText } from '../../hooks/useErrorText';
import type { PendingOp } from '../../store/queue';
import { useFieldWords } from './useFieldWords';

/** Shows all that the member entered, so that nothing is lost even if the server never takes it. */
export function RefusedOpCard({ op }: { op: PendingOp }) {
  const { t } = useTranslation();
  const { retry, discard } = useSession();
  const refusalText = useRefusalText();
  const words = useFieldWords();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const entered = Object.entries(enteredValues(op))
    .filter(([, value]) => op.op === 'editLead' || String(value ?? '') !== '')
    .map(([field, value = null]) => `${words.label(field)}: ${words.value(field, value)}`);

  return (
    <Card>
      <ListRow
        icon={CircleAlert}
        tone="danger"
        title={t('sync.notSaved', { what: t(`sync.ops.${op.op}`) })}
        detail={op.subject}
      />
      {op.refusal && <Text variant="body">{refusalText(op.refusal)}</Text>}
      {entered.length > 0 && (
        <Text color="muted" selectable>
          {entered.join('\n')}
        </Text>
      )}
      <Row wrap>
        <Button
          grow
          variant="danger"
          label={t('common.discard')}
          onPress={() => setIsDiscarding(true)}
        />
        <Button grow variant="secondary" label={t('common.retry')} onPress={() => retry(op.id)} />
      </Row>
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title={t('sync.discard.title')}
          message={t(op.op === 'createLead' ? 'sync.discard.lead' : 'sync.discard.change')}
          confirmLabel={t('common.discard')}
          onConfirm={() => discard(op.id)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}

function enteredValues({ op, payload }: Change): Partial<Record<string, FieldValue>> {
  switch (op) {
    case 'createLead':
      return flattened(payload.fields);
    case 'editLead':
      return flattened(payload.after);
    case 'moveLead':
      return { stageId: payload.toStageId, lostReason: payload.lostReason };
    case 'reassignLead':
      return { ownerId: payload.toOwnerId };
    case 'logActivity':
    case 'editActivity':
      return {
        summary: payload.summary,
        outcome: payload.outcome,
        durationMin: payload.durationMin,
      };
    case 'createTask':
      return { dueAt: payload.dueAt };
    case 'editTask':
      return payload.after;
    default:
      return {};
  }
}

function flattened({ custom = {}, ...standard }: LeadEdit) {
  const customValues = Object.entries(custom).map(
    ([id, value]) => [`custom.${id}`, value] as const,
  );
  return { ...standard, ...Object.fromEntries(customValues) };
}
