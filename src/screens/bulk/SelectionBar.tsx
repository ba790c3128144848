import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Mails from 'lucide-react-native/icons/mails';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canAssign, canDelete } from '../../../domain/access';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useIsOnline } from '../../hooks/useStore';
import { ChoiceSheet } from './ChoiceSheet';
import type { BulkChoice, BulkRun } from './useBulkRun';
import type { Selection } from './useSelection';

/** The foot of the list while leads are being selected. */
export function SelectionBar({ selection, bulk }: { selection: Selection; bulk: BulkRun }) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<'menu' | BulkChoice['kind'] | null>(null);
  const { leads, isAllTicked } = selection;
  const close = () => setSheet(null);

  const item = (kind: BulkChoice['kind'], icon: MenuItem['icon']): MenuItem => ({
    icon,
    title: t(`bulk.actions.${kind}`),
    onPress: () => setSheet(kind),
  });

  function start(choice: BulkChoice) {
    bulk.start(choice, leads);
    selection.end();
  }

  return (
    <>
      {!isOnline && (
        <Text variant="caption" color="muted">
          {t('bulk.needsConnection')}
        </Text>
      )}
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t(isAllTicked ? 'bulk.selectNone' : 'bulk.selectAll')}
          onPress={isAllTicked ? selection.tickNone : selection.tickAll}
        />
        <Button
          grow
          label={t('bulk.chooseAction')}
          disabled={leads.length === 0 || !isOnline}
          onPress={() => setSheet('menu')}
        />
      </Row>

      {sheet === 'menu' && (
        <MenuSheet
          title={t('common.leadCount', { count: leads.length })}
          onClose={close}
          items={[
            canAssign(me) && item('reassign', UserCheck),
            item('move', ArrowRightLeft),
            item('tag', Tag),
            item('enrol', Mails),
            leads.some(lead => canDelete(me, lead)) && { ...item('delete', Trash), tone: 'danger' },
          ]}
        />
      )}
      {sheet !== null && sheet !== 'menu' && (
        <ChoiceSheet kind={sheet} count={leads.length} onChoose={start} onClose={close} />
      )}
    </>
  );
}
