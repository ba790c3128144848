import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DayFigure } from '../../../domain/team/figures';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useShowLeads } from '../../hooks/useShowLeads';
import type { Tone } from '../../theme/palettes';
import { AwayBadge } from './AwayBadge';
import { FigureCells } from './FigureCells';
import type { DayRow } from './useTeamDay';

export function MemberDayRow({ row: { member, counts, day }, now }: { row: DayRow; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showLeads = useShowLeads();
  const { id: memberId, displayName: name } = member;

  function open(figure: DayFigure) {
    if (figure === 'waiting') showLeads({ ownerIds: [memberId], isAwaitingContact: true });
    else if (figure === 'overdue') showLeads({ ownerIds: [memberId], followUp: 'overdue' });
    else navigation.navigate('Entries', { memberId, figure, range: day });
  }

  const cellOf = (figure: DayFigure, tone?: Tone) => ({
    label: t(`team.shortFigures.${figure}`),
    spoken: `${t(`team.figures.${figure}`)}, ${name}: ${counts[figure]}`,
    count: counts[figure],
    tone,
    onPress: () => open(figure),
  });

  return (
    <Column gap="xs">
      <ListRow
        start={<Avatar name={name} />}
        title={name}
        badge={<AwayBadge member={member} now={now} />}
        onPress={() => navigation.navigate('TeamMember', { memberId })}
      />
      <Row wrap gap="xs">
        <FigureCells cells={[cellOf('calls'), cellOf('answered'), cellOf('meetings')]} />
        <FigureCells cells={[cellOf('waiting', 'warning'), cellOf('overdue', 'danger')]} />
      </Row>
    </Column>
  );
}
