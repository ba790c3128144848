import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DuplicateMatch } from '../../../domain/ops/calls';
import { readEmail } from '../../../domain/readers/email';
import { readPhone } from '../../../domain/readers/phone';
import { Banner } from '../../components/Banner';
import { reportError } from '../../utils/reportError';
import type { DuplicateCheck } from './useDuplicateCheck';
import type { LeadControl } from './useLeadForm';

const TYPING_PAUSE_MS = 400;

interface Props {
  control: LeadControl;
  duplicates: DuplicateCheck;
}

/** Starts the check as soon as a phone or email is whole, and tells of a match before the rest is typed. */
export function DuplicateHint({ control, duplicates }: Props) {
  const { t } = useTranslation();
  const phone = readPhone(useWatch({ control, name: 'phone' }));
  const secondPhone = readPhone(useWatch({ control, name: 'secondPhone' }));
  const email = readEmail(useWatch({ control, name: 'email' }));
  const [match, setMatch] = useState<DuplicateMatch>();

  useEffect(() => {
    let isWanted = true;
    const timer = setTimeout(() => {
      duplicates
        .checkAhead({ phone, secondPhone, email })
        .then(({ matches }) => isWanted && setMatch(matches[0]), reportError);
    }, TYPING_PAUSE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
      setMatch(undefined);
    };
  }, [duplicates, phone, secondPhone, email]);

  if (!match) return null;
  const text = match.lead
    ? t('leadForm.duplicate.hint', { name: match.lead.name })
    : t('leadForm.duplicate.hiddenHint', { name: match.ownerName || t('common.formerMember') });
  return <Banner tone="warning" icon={Copy} text={text} />;
}
