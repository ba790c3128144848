import { useTranslation } from 'react-i18next';
import type { Progress } from '../../../domain/team/targets';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

/** What is won this month against its target, and what is still expected. */
export function TargetProgress({ title, progress }: { title: string; progress: Progress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { measure, won, expected, target } = progress;
  const inWords = (count: number) =>
    measure === 'value' ? format.shortMoney(count) : t('team.target.deals', { count });

  const standing =
    target === null
      ? t('team.target.won', { won: inWords(won) })
      : t('team.target.wonOf', { won: inWords(won), target: inWords(target) });
  const outlook = t('team.target.expected', { expected: inWords(expected) });

  return (
    <Column accessible aria-label={`${title}: ${standing}, ${outlook}`} gap="xs">
      <Row wrap spread>
        <Text variant="tag" color="muted">
          {title}
        </Text>
        {target !== null && (
          <Text variant="tag" color={won >= target ? 'success' : 'accent'}>
            {`${Math.floor((won * 100) / target)}%`}
          </Text>
        )}
      </Row>
      <Text variant="cardTitle">{standing}</Text>
      {target !== null && (
        <ProgressBar tone={won >= target ? 'success' : 'accent'} fraction={won / target} />
      )}
      <Text variant="caption" color="muted">
        {outlook}
      </Text>
    </Column>
  );
}
