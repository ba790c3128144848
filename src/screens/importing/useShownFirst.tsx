import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

const SHOWN_AT_FIRST = 8;
const SHOWN_AT_A_TAP = 40;

/** The start of a list that may be long, and the button that shows more of it. */
export function useShownFirst<T>(items: readonly T[]) {
  const { t } = useTranslation();
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const moreButton = items.length > count && (
    <Button
      variant="quiet"
      label={t('importing.showMore', { left: items.length - count })}
      onPress={() => setCount(count + SHOWN_AT_A_TAP)}
    />
  );
  return { shown: items.slice(0, count), moreButton };
}
