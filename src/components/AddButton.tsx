import Plus from 'lucide-react-native/icons/plus';
import { Banner } from './Banner';
import { Button } from './Button';

interface Props {
  label: string;
  isFull: boolean;
  /** Takes the button's place once the list is full. */
  fullText: string;
  onPress(): void;
}

export function AddButton({ label, isFull, fullText, onPress }: Props) {
  return isFull ? (
    <Banner text={fullText} />
  ) : (
    <Button icon={Plus} label={label} onPress={onPress} />
  );
}
