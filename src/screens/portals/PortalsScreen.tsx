import Zap from 'lucide-react-native/icons/zap';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboundAddress } from '../../../domain/portals/address';
import { watchAddresses } from '../../api/portals';
import { RemoteListScreen } from '../../components/RemoteListScreen';
import { useBackend } from '../../hooks/useBackend';
import { useWatched } from '../../hooks/useRemote';
import { AddressCard } from './AddressCard';
import { AddressSheet } from './AddressSheet';
import { StepsSheet, type Steps } from './StepsSheet';

export function PortalsScreen() {
  const { t } = useTranslation();
  const backend = useBackend();
  const addresses = useWatched(useMemo(() => watchAddresses(backend), [backend]));
  const [editing, setEditing] = useState<{ address?: InboundAddress }>();
  const [steps, setSteps] = useState<Steps>();

  return (
    <>
      <RemoteListScreen
        title={t('portals.title')}
        subtitle={t('portals.subtitle')}
        remote={addresses}
        empty={{ icon: Zap, ...t('portals.empty', { returnObjects: true }) }}
        addLabel={t('portals.add')}
        onAdd={() => setEditing({})}
      >
        {list =>
          list.map(address => (
            <AddressCard
              key={address.id}
              address={address}
              onEdit={() => setEditing({ address })}
              onSteps={issued => setSteps({ address, issued })}
            />
          ))
        }
      </RemoteListScreen>
      {editing && (
        <AddressSheet {...editing} onCreated={setSteps} onClose={() => setEditing(undefined)} />
      )}
      {steps && <StepsSheet {...steps} onClose={() => setSteps(undefined)} />}
    </>
  );
}
