import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoundProgress } from '../../../domain/rounds/progress';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollScreen } from '../../components/Screen';

interface Props {
  title: string;
  progress: RoundProgress;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of one lead's turn, which says how far the round has got. */
export function RoundStep({ progress: { waiting, done, skipped }, children, ...screen }: Props) {
  const { t } = useTranslation();
  const passed = done + skipped;
  const total = passed + waiting.length;
  return (
    <ScrollScreen {...screen} subtitle={t('workThrough.position', { position: passed + 1, total })}>
      <ProgressBar fraction={passed / total} />
      {children}
    </ScrollScreen>
  );
}
