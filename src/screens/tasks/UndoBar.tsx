import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../../domain/model/task';
import { changeToTick } from '../../../domain/tasks/draft';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { useToastedAction } from '../../hooks/useAction';

interface Props {
  task: Task;
  onUndone(): void;
  onClose(): void;
}

/** Names the task that was just ticked off, and takes the tick back. */
export function UndoBar({ task, onUndone, onClose }: Props) {
  const { t } = useTranslation();
  const { save } = useSession();
  const undo = useToastedAction(async () => {
    await save(changeToTick(task, false));
    onUndone();
  });
  return (
    <Row gap="xs">
      <Column grow>
        <Text variant="body" color="success" numberOfLines={2} aria-live="polite">
          {t('tasks.justDone', { title: task.title })}
        </Text>
      </Column>
      <Button variant="secondary" icon={Undo2} label={t('tasks.undo')} onPress={undo.run} />
      <IconButton bare icon={X} color="muted" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}
