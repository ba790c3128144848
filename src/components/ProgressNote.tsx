import { Column } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** What is being done, above a bar that shows how far it has got. */
export function ProgressNote({ text, fraction }: { text: string; fraction: number }) {
  return (
    <Column gap="xs">
      <Text variant="body" color="muted">
        {text}
      </Text>
      <ProgressBar label={text} fraction={fraction} />
    </Column>
  );
}
