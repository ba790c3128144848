import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal, type RefusalReason } from '../../domain/refusal';
import { failureOf } from '../api/failure';
import { StorageFailure } from '../store/partsStorage';

/** Puts any failure into words that say what to do next. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      if (error instanceof StorageFailure) return t('common.failures.storage');
      const failure = failureOf(error);
      if (failure.kind !== 'refused') return t(`common.failures.${failure.kind}`);
      const { area, code, params } = failure.reason;
      return t(`${area}.refusals.${code}`, {
        ...params,
        defaultValue: t('common.refusals.notAllowed'),
      });
    },
    [t],
  );
}

export function useRefusalText(): (reason: RefusalReason) => string {
  const errorText = useErrorText();
  return reason => errorText(new Refusal(reason));
}
