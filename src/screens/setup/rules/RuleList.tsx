import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { longestServingAdmin } from '../../../../domain/leads/assignment';
import type { AssignmentRule } from '../../../../domain/model/workspace';
import { deleteRule, moveRule } from '../../../../domain/routing/calls';
import { takesEverythingElse } from '../../../../domain/routing/rules';
import type { Move } from '../../../../domain/setup/calls';
import { callServer } from '../../../api/callServer';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useTeam } from '../../../context/team';
import { useToastedAction } from '../../../hooks/useAction';
import { useBackend } from '../../../hooks/useBackend';
import { newId } from '../../../utils/newId';
import { ItemCard } from '../ItemCard';
import { MoveButtons } from '../MoveButtons';
import { useRuleWords } from './useRuleWords';

export function RuleList({ rules, now }: { rules: AssignmentRule[]; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { members } = useTeam();
  const { conditionsOf, assigneesOf } = useRuleWords();
  const [removing, setRemoving] = useState<AssignmentRule | null>(null);
  const move = useToastedAction((input: Move) => callServer(backend, moveRule, input));
  const movableCount = rules.filter(rule => !takesEverythingElse(rule)).length;

  const edit = (rule: AssignmentRule) => navigation.navigate('RuleForm', { rule });
  const shareOutTheRest = () =>
    edit({ id: newId(), order: rules.length, conditions: [], assigneeIds: [], roundRobinIndex: 0 });

  return (
    <>
      {rules.map((rule, position) => (
        <ItemCard
          key={rule.id}
          title={conditionsOf(rule)}
          detail={assigneesOf(rule, now)}
          onPress={() => edit(rule)}
          onRemove={() => setRemoving(rule)}
        >
          {!takesEverythingElse(rule) && movableCount > 1 && (
            <MoveButtons
              id={rule.id}
              name={conditionsOf(rule)}
              position={position}
              count={movableCount}
              move={move}
            />
          )}
        </ItemCard>
      ))}
      {!rules.some(takesEverythingElse) && (
        <ItemCard
          title={t('routing.everythingElse')}
          detail={t('routing.toAdmin', { name: longestServingAdmin(members).displayName })}
          onPress={shareOutTheRest}
        />
      )}
      {removing && (
        <ConfirmSheet
          isDestructive
          title={t('setup.removeTitle', { name: conditionsOf(removing) })}
          message={t('routing.removeMessage')}
          confirmLabel={t('routing.remove')}
          onConfirm={() => callServer(backend, deleteRule, { id: removing.id })}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}
