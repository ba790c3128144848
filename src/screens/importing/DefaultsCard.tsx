import { useTranslation } from 'react-i18next';
import { assignableMembers, canAssign } from '../../../domain/access';
import { FALLBACK_SOURCE } from '../../../domain/leadFields/schema';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/SelectField';
import { SwitchRow } from '../../components/Toggles';
import { useTeam } from '../../context/team';
import { useNames } from '../../hooks/useNames';
import type { ChoiceProps } from './draft';

export function ClientsCard({ draft, onChoose }: ChoiceProps) {
  const { t } = useTranslation();
  if (!useTeam().stages.some(stage => stage.kind === 'won')) return null;
  return (
    <Card>
      <SwitchRow
        title={t('importing.map.areClients')}
        detail={t('importing.map.areClientsDetail')}
        value={draft.choices.areClients}
        onChange={areClients => onChoose({ areClients })}
      />
    </Card>
  );
}

export function DefaultsCard({ draft: { choices }, onChoose }: ChoiceProps) {
  const { t } = useTranslation();
  const { me, members, workspace } = useTeam();
  const names = useNames();
  const sources = [...new Set([...workspace.sources, FALLBACK_SOURCE])];
  const owners = assignableMembers(me, members);

  return (
    <Card title={t('importing.map.defaults')}>
      <SelectField
        label={t('importing.map.fallbackSource')}
        options={sources.map(source => ({ value: source, label: names.source(source) }))}
        value={choices.fallbackSource}
        onChange={fallbackSource => onChoose({ fallbackSource })}
      />
      {canAssign(me) && (
        <SelectField<string | null>
          label={t('importing.map.owner')}
          options={[
            { value: null, label: t('importing.map.automatic') },
            ...owners.map(owner => ({ value: owner.id, label: owner.displayName })),
          ]}
          value={choices.ownerId}
          onChange={ownerId => onChoose({ ownerId })}
        />
      )}
    </Card>
  );
}
