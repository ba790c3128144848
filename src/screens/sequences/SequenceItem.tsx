import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resumeFailed, type SequenceHealth } from '../../../domain/sequences/calls';
import { firstDraftStep, type Sequence } from '../../../domain/sequences/sequence';
import { callServer } from '../../api/callServer';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useBackend } from '../../hooks/useBackend';
import { SequenceRow } from './SequenceRow';

interface Props {
  sequence: Sequence;
  /** Undefined until it has loaded. */
  health: SequenceHealth | undefined;
  onResumed(): void;
}

/** A sequence in the Admin's list, with whatever about it needs mending. */
export function SequenceItem({ sequence, health, onResumed }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const [isResuming, setIsResuming] = useState(false);
  const { id: sequenceId, name } = sequence;
  const draft = health?.isWhatsAppConnected ? firstDraftStep(sequence) : null;
  const count = health?.failedCounts[sequenceId] ?? 0;

  return (
    <Column>
      <SequenceRow
        sequence={sequence}
        badge={
          draft !== null && (
            <Badge tone="warning" label={t('sequences.needsTemplate', { number: draft })} />
          )
        }
        onPress={() => navigation.navigate('SequenceForm', { sequence })}
      />
      {count > 0 && (
        <Row>
          <Column grow>
            <Text variant="caption" color="danger">
              {t('sequences.failedFor', { count })}
            </Text>
          </Column>
          <Button
            variant="quiet"
            label={t('sequences.resume.action')}
            aria-label={t('sequences.resume.label', { name })}
            onPress={() => setIsResuming(true)}
          />
        </Row>
      )}
      {isResuming && (
        <ConfirmSheet
          title={t('sequences.resume.title', { name })}
          message={t('sequences.resume.message')}
          confirmLabel={t('sequences.resume.confirm', { count })}
          onConfirm={() => callServer(backend, resumeFailed, { sequenceId }).then(onResumed)}
          onClose={() => setIsResuming(false)}
        />
      )}
    </Column>
  );
}
