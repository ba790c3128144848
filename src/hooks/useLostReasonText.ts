import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { LOST_REASONS } from '../../domain/leads/lostReasons';

/** A stored lost reason in words: a common one in the member's language, a typed one as it is. */
export function useLostReasonText(): (reason: string) => string {
  const { t } = useTranslation();
  return useCallback(
    reason => {
      if (reason === 'wrongNumber') return t('leadDetail.outcomes.wrongNumber');
      const code = LOST_REASONS.find(each => each === reason);
      return code ? t(`pipeline.lost.reasons.${code}`) : reason;
    },
    [t],
  );
}
