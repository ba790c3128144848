import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/OptionSheet';
import { Tick } from '../../components/Toggles';

interface Props<T> {
  title: string;
  options: readonly Option<T>[];
  value: T;
  disabled: boolean;
  onChange(value: NoInfer<T>): void;
}

export function ChoiceCard<T extends string>({
  title,
  options,
  value,
  disabled,
  onChange,
}: Props<T>) {
  return (
    <Card title={title}>
      {options.map(option => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          detail={option.detail}
          disabled={disabled}
          end={<Tick round isChecked={option.value === value} />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Card>
  );
}
