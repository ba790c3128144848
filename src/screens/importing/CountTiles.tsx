import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import type { ImportCounts } from '../../../domain/importing/calls';
import { formatNumber } from '../../../domain/wording/format';
import { FigureGrid, FigureTile } from '../../components/FigureTile';

const OUTCOMES = ['created', 'updated', 'skipped', 'invalid'] as const;

export const OUTCOME_LOOKS = {
  created: { icon: UserPlus, tone: 'success' },
  updated: { icon: RefreshCw, tone: 'info' },
  skipped: { icon: Copy, tone: 'muted' },
  invalid: { icon: CircleAlert, tone: 'danger' },
} as const;

export function CountTiles({
  counts,
  step,
}: {
  counts: ImportCounts;
  step: 'preview' | 'summary';
}) {
  const { t } = useTranslation();
  return (
    <FigureGrid>
      {OUTCOMES.map(outcome => (
        <FigureTile
          key={outcome}
          {...OUTCOME_LOOKS[outcome]}
          label={t(`importing.${step}.counts.${outcome}`)}
          value={formatNumber(counts[outcome])}
        />
      ))}
    </FigureGrid>
  );
}
