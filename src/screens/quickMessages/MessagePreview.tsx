import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import type { QuickMessage } from '../../../domain/model/workspace';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFillMessage } from './useFillMessage';

interface Props {
  lead: Lead;
  message: QuickMessage;
  numberOfLines?: number;
}

/** A message as this lead would get it, and what it lacks for them. */
export function MessagePreview({ lead, message, numberOfLines }: Props) {
  const { t } = useTranslation();
  const { draft, gaps } = useFillMessage()(message, lead);
  const labels = gaps.map(gap => gap.label).join(', ');
  return (
    <Column gap="xs">
      <Text color="muted" numberOfLines={numberOfLines}>
        {draft.body}
      </Text>
      {gaps.length > 0 && (
        <Row>
          <Badge
            tone="warning"
            icon={TriangleAlert}
            label={t('quickMessages.gaps.missing', { labels })}
          />
        </Row>
      )}
    </Column>
  );
}
