import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LEAD_STATUSES, type LeadStatus } from '../../../domain/leadFields/schema';
import { firstLostStage, statusChanges } from '../../../domain/leads/moves';
import type { Lead } from '../../../domain/model/lead';
import { Icon } from '../../components/Icon';
import { StatusBadge } from '../../components/LeadBadges';
import { MenuSheet } from '../../components/MenuSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { Touchable } from '../../components/Touchable';
import { useTeam } from '../../context/team';
import { useToastedAction } from '../../hooks/useAction';
import { useMoveLead } from '../../hooks/useMoveLead';
import { useNames } from '../../hooks/useNames';
import { useSaveWithUndo } from '../../hooks/useOfferUndo';
import { size, space } from '../../theme/tokens';

/** The status, which a tap changes. A lead in a lost stage gets its status back by leaving that stage. */
export function StatusPicker({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const names = useNames();
  const saveWithUndo = useSaveWithUndo();
  const lostStage = firstLostStage(useTeam().stages);
  const { chooseStage, moveTo, sheets } = useMoveLead();
  const [sheet, setSheet] = useState<'status' | 'lost' | null>(null);
  const close = () => setSheet(null);
  const wordsFor = (status: LeadStatus) =>
    `${t('common.fields.status')}: ${t(`common.statuses.${status}`)}`;

  const setStatus = useToastedAction((status: LeadStatus) =>
    saveWithUndo(wordsFor(status), ...statusChanges(lead, status)),
  );

  function pick(status: LeadStatus) {
    if (status === lead.status) return;
    if (status === 'lost' && lostStage) setSheet('lost');
    else setStatus.run(status);
  }

  return (
    <>
      <Touchable
        aria-label={wordsFor(lead.status)}
        onPress={() => (lead.lostAt === null ? setSheet('status') : chooseStage(lead))}
        style={styles.button}
      >
        <StatusBadge status={lead.status} />
        <Icon icon={ChevronDown} color="muted" size={size.smallIcon} />
      </Touchable>
      {sheet === 'status' && (
        <OptionSheet
          title={t('common.fields.status')}
          options={LEAD_STATUSES.filter(value => value !== 'lost' || lead.wonAt === null).map(
            value => ({ value, label: t(`common.statuses.${value}`) }),
          )}
          value={lead.status}
          onPick={pick}
          onClose={close}
        />
      )}
      {sheet === 'lost' && lostStage && (
        <MenuSheet
          title={t('leadDetail.lose.title')}
          items={[
            {
              title: t('leadDetail.lose.move', { stage: lostStage.name }),
              detail: t('leadDetail.lose.moveDetail'),
              onPress: () => moveTo(lead, lostStage.id),
            },
            {
              title: t('leadDetail.lose.stay', { stage: names.stage(lead.stageId) }),
              detail: t('leadDetail.lose.stayDetail'),
              onPress: () => setStatus.run('lost'),
            },
          ]}
          onClose={close}
        />
      )}
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
