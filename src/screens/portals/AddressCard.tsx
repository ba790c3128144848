import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboundAddress } from '../../../domain/portals/address';
import { deleteAddress, replaceKey, type IssuedKey } from '../../../domain/portals/calls';
import { callServer } from '../../api/callServer';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { MenuSheet } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  address: InboundAddress;
  onEdit(): void;
  onSteps(issued?: IssuedKey): void;
}

export function AddressCard({ address, onEdit, onSteps }: Props) {
  const { t } = useTranslation();
  const backend = useBackend();
  const format = useFormat();
  const [sheet, setSheet] = useState<'menu' | 'replace' | 'remove'>();
  const close = () => setSheet(undefined);
  const { id, name, source, keyEnd, lastLeadAt, lastRefusal, lastRefusalAt } = address;

  const confirmed = {
    replace: async () => onSteps(await callServer(backend, replaceKey, { id })),
    remove: () => callServer(backend, deleteAddress, { id }),
  };
  const menuButton = (
    <IconButton
      bare
      icon={EllipsisVertical}
      label={t('portals.menu', { name })}
      onPress={() => setSheet('menu')}
    />
  );

  return (
    <Card title={name} action={menuButton}>
      <Column gap="xs">
        <Text variant="body" color={lastLeadAt ? 'success' : 'muted'}>
          {lastLeadAt
            ? t('portals.lastLead', { when: format.dayAndTime(lastLeadAt) })
            : t('portals.noLead')}
        </Text>
        <Text variant="caption" color="muted">
          {t('portals.facts', { source, keyEnd })}
        </Text>
      </Column>
      {lastRefusal && lastRefusalAt !== null && (
        <Banner
          tone={lastRefusalAt > (lastLeadAt ?? 0) ? 'warning' : 'muted'}
          text={t('portals.lastRefusal', {
            when: format.dayAndTime(lastRefusalAt),
            reason: t(`portals.faults.${lastRefusal}`),
          })}
        />
      )}
      <Button variant="secondary" label={t('portals.howTo')} onPress={() => onSteps()} />
      {sheet === 'menu' && (
        <MenuSheet
          title={name}
          items={[
            { title: t('common.edit'), icon: Pencil, onPress: onEdit },
            {
              title: t('portals.replace.action'),
              icon: KeyRound,
              onPress: () => setSheet('replace'),
            },
            {
              title: t('portals.remove.action'),
              icon: Trash,
              tone: 'danger',
              onPress: () => setSheet('remove'),
            },
          ]}
          onClose={close}
        />
      )}
      {sheet && sheet !== 'menu' && (
        <ConfirmSheet
          isDestructive
          title={t(`portals.${sheet}.title`, { name })}
          message={t(`portals.${sheet}.message`)}
          confirmLabel={t(`portals.${sheet}.action`)}
          onConfirm={confirmed[sheet]}
          onClose={close}
        />
      )}
    </Card>
  );
}
