import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Lead } from '../../../domain/model/lead';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { STAGE_TONES } from '../../components/LeadBadges';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useMoveLead } from '../../hooks/useMoveLead';
import { useNames } from '../../hooks/useNames';
import { selectLead } from '../../store/selectors/leads';
import { size, space } from '../../theme/tokens';

/** A segment for each open stage and one for the close. A tap moves the lead. */
export const StageProgress = memo(function StageProgressView({
  id: leadId,
  stageId,
}: Pick<Lead, 'id' | 'stageId'>) {
  const { t } = useTranslation();
  const { stages, stagesById } = useTeam();
  const { chooseStage, sheets } = useMoveLead();
  const { store } = useSession();
  const name = useNames().stage(stageId);
  const kind = stagesById.get(stageId)?.kind ?? 'open';
  const open = stages.filter(stage => stage.kind === 'open');
  const reached = kind === 'open' ? open.findIndex(({ id }) => id === stageId) : open.length;

  function move() {
    const lead = selectLead(store.getState(), leadId);
    if (lead) chooseStage(lead);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('common.fields.stageId')}: ${name}. ${t('leadDetail.move')}`}
        onPress={move}
        style={styles.progress}
      >
        <Row gap="xs">
          <Text variant="body" style={styles.name}>
            {name}
          </Text>
          <Icon icon={ArrowRightLeft} color="accent" size={size.smallIcon} />
          <Text variant="body" color="accent">
            {t('leadDetail.move')}
          </Text>
        </Row>
        <Row gap="xs">
          {Array.from({ length: open.length + 1 }, (_, index) => (
            <Column grow key={index}>
              <ProgressBar tone={STAGE_TONES[kind]} fraction={index <= reached ? 1 : 0} />
            </Column>
          ))}
        </Row>
      </Touchable>
      {sheets}
    </>
  );
});

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  name: { flex: 1 },
});
