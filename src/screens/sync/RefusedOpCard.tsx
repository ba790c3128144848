import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { useRefusalText } from '../../hooks/useErrorText';
import type { PendingOp } from '../../store/queue';
import { useOpWords } from './useOpWords';

/** Shows all that the member entered, so that nothing is lost even if the server never takes it. */
export function RefusedOpCard({ op }: { op: PendingOp }) {
  const { t } = useTranslation();
  const { retry, discard } = useSession();
  const refusalText = useRefusalText();
  const { what, detail, entered } = useOpWords()(op);
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <Card>
      <ListRow
        icon={CircleAlert}
        tone="danger"
        title={t('sync.notSaved', { what })}
        detail={detail}
      />
      {op.refusal && <Text variant="body">{refusalText(op.refusal)}</Text>}
      {entered.length > 0 && (
        <Text color="muted" selectable>
          {entered.join('\n')}
        </Text>
      )}
      <Row wrap>
        <Button
          grow
          variant="danger"
          label={t('common.discard')}
          onPress={() => setIsDiscarding(true)}
        />
        <Button grow variant="secondary" label={t('common.retry')} onPress={() => retry(op.id)} />
      </Row>
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title={t('sync.discard.title')}
          message={t(op.op === 'createLead' ? 'sync.discard.lead' : 'sync.discard.change')}
          confirmLabel={t('common.discard')}
          onConfirm={() => discard(op.id)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
