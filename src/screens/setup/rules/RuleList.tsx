import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssignmentRule } from '../../../../domain/model/workspace';
import { deleteRule, moveRule, type Move } from '../../../../domain/setup/calls';
import { callServer } from '../../../api/callServer';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Text } from '../../../components/Text';
import { useTeam } from '../../../context/team';
import { useToastedAction } from '../../../hooks/useAction';
import { useBackend } from '../../../hooks/useBackend';
import { ItemCard } from '../ItemCard';
import { MoveButtons } from '../MoveButtons';

const MOST_NAMED = 4;

export function RuleList({ rules }: { rules: AssignmentRule[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { members } = useTeam();
  const [removing, setRemoving] = useState<AssignmentRule | null>(null);
  const move = useToastedAction((input: Move) => callServer(backend, moveRule, input));

  const conditionOf = ({ field, value }: AssignmentRule) =>
    t('setup.rules.condition', { field: t(`common.fields.${field}`), value });

  function assigneesOf({ assigneeIds }: AssignmentRule) {
    const active = members.filter(member => member.active && assigneeIds.includes(member.id));
    const count = active.length;
    if (count === 0) return t('setup.rules.toNobody');
    if (count > MOST_NAMED) return t('setup.rules.toMany', { count });
    const names = active.map(member => member.displayName).join(', ');
    return t('setup.rules.to', { count, names });
  }

  return (
    <>
      <Text color="muted">{t('setup.rules.intro')}</Text>
      {rules.map((rule, position) => (
        <ItemCard
          key={rule.id}
          title={conditionOf(rule)}
          detail={assigneesOf(rule)}
          onPress={() => navigation.navigate('RuleForm', { rule })}
          onRemove={() => setRemoving(rule)}
        >
          <MoveButtons
            id={rule.id}
            name={conditionOf(rule)}
            position={position}
            count={rules.length}
            move={move}
          />
        </ItemCard>
      ))}
      {removing && (
        <ConfirmSheet
          isDestructive
          title={t('setup.removeTitle', { name: conditionOf(removing) })}
          message={t('setup.rules.removeMessage')}
          confirmLabel={t('setup.rules.remove')}
          onConfirm={() => callServer(backend, deleteRule, { id: removing.id })}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}
