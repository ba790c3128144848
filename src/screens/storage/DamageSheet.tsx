import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import { useStoreSelector } from '../../hooks/useStore';
import { unseenDamage } from '../../store/damage';

/** Says what could not be read from the phone's storage, until the member closes it. */
export function DamageSheet() {
  const { t } = useTranslation();
  const { store } = useSession();
  const damage = useStoreSelector(unseenDamage.select);
  const close = () => store.dispatch(unseenDamage.set(null));

  if (!damage) return null;
  const names = damage.subjects.join(', ');
  return (
    <Sheet title={t('pocket.damage.title')} onClose={close}>
      {damage.kinds.map(kind =>
        kind === 'queue' ? (
          <Banner key={kind} tone="danger" icon={CircleAlert} text={t('pocket.damage.queue')}>
            {names !== '' && <Text>{t('pocket.damage.subjects', { names })}</Text>}
          </Banner>
        ) : (
          <Banner key={kind} text={t(`pocket.damage.${kind}`)} />
        ),
      )}
      <Text color="muted">{t('pocket.damage.rest')}</Text>
      <Button label={t('pocket.damage.carryOn')} onPress={close} />
    </Sheet>
  );
}
