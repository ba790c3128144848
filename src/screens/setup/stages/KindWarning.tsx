import { useTranslation } from 'react-i18next';
import type { StageKind } from '../../../../domain/model/workspace';
import { Banner } from '../../../components/Banner';

/** Says what becomes of a stage's leads if they go from one kind of stage to another. */
export function KindWarning({ from, to }: { from: StageKind; to: StageKind }) {
  const { t } = useTranslation();
  if (from === to) return null;
  const closesDeals = from === 'open' && to !== 'open';
  const text = closesDeals ? t(`setup.stages.leadsBecome.${to}`) : t('setup.stages.onlyIfEmpty');
  return <Banner tone="warning" text={text} />;
}
