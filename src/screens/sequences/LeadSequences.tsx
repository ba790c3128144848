import Ban from 'lucide-react-native/icons/ban';
import Mails from 'lucide-react-native/icons/mails';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addressesOf } from '../../../domain/leadFields/addresses';
import type { Lead } from '../../../domain/model/lead';
import { checkOptOut, optOutLead } from '../../../domain/sequences/calls';
import { barTo } from '../../../domain/sequences/enrolment';
import { callServer } from '../../api/callServer';
import { watchEnrolments } from '../../api/sequences';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useBackend } from '../../hooks/useBackend';
import { useLoaded, useWatched } from '../../hooks/useRemote';
import { useIsOnline } from '../../hooks/useStore';
import { EnrolmentRow } from './EnrolmentRow';
import { EnrolSheet } from './EnrolSheet';
import { useServerCopy } from './useServerCopy';

export function LeadSequences({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const onServer = useServerCopy(lead);
  const [sheet, setSheet] = useState<'enrol' | 'optOut' | null>(null);
  const hasOptedOut = lead.optedOutAt !== null;
  const close = () => setSheet(null);

  return (
    <Card icon={Mails} title={t('sequences.title')}>
      {hasOptedOut && (
        <Banner tone="warning" icon={Ban} text={t('sequences.optOut.notice')}>
          <Text variant="caption">{t('sequences.optOut.detail')}</Text>
        </Banner>
      )}
      {onServer ? (
        // The key has a changed phone or email checked afresh for an opt-out.
        <Enrolments key={addressesOf(onServer).join()} leadId={lead.id} />
      ) : (
        <Text color="muted">{t('sequences.needsSync')}</Text>
      )}
      {onServer && !hasOptedOut && (
        <Row wrap>
          {barTo(lead, hasOptedOut) === null && (
            <Button
              grow
              variant="secondary"
              icon={Plus}
              label={t('sequences.enrolShort')}
              onPress={() => setSheet('enrol')}
            />
          )}
          <Button
            grow
            variant="secondary"
            icon={Ban}
            label={t('sequences.optOut.action')}
            onPress={() => setSheet('optOut')}
          />
        </Row>
      )}
      {sheet === 'enrol' && <EnrolSheet lead={lead} onClose={close} />}
      {sheet === 'optOut' && (
        <ConfirmSheet
          isDestructive
          title={t('sequences.optOut.title')}
          message={t('sequences.optOut.message')}
          confirmLabel={t('sequences.optOut.confirm')}
          onConfirm={() => callServer(backend, optOutLead, { leadId: lead.id })}
          onClose={close}
        />
      )}
    </Card>
  );
}

function Enrolments({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const isOnline = useIsOnline();
  const enrolments = useWatched(useMemo(() => watchEnrolments(backend, leadId), [backend, leadId]));
  const optOutCheck = useLoaded(
    useCallback(() => callServer(backend, checkOptOut, { leadId }), [backend, leadId]),
  );
  const failed = isOnline ? [enrolments, optOutCheck].find(({ error }) => error) : undefined;

  return (
    <>
      {failed && <ErrorBanner error={failed.error} onRetry={failed.reload} />}
      {!failed && !enrolments.data && (
        <Text color="muted">{t(isOnline ? 'common.loading' : 'sequences.needsConnection')}</Text>
      )}
      {enrolments.data?.length === 0 && <Text color="muted">{t('sequences.notEnrolled')}</Text>}
      {enrolments.data?.map(enrolment => (
        <EnrolmentRow key={enrolment.id} enrolment={enrolment} />
      ))}
    </>
  );
}
