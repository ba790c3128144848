import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import type { Change } from '../../../domain/ops/op';
import { changesToAccept, fieldFor, openOffers } from '../../../domain/people/offers';
import { formatPhone } from '../../../domain/wording/format';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useToastedAction } from '../../hooks/useAction';
import { selectRelations } from '../../store/selectors/people';

/** Phones and emails from repeat enquiries. Anyone can send one, so a member decides. */
export function OfferedAddresses({ lead }: { lead: Lead }) {
  return openOffers(lead).map(address => <Offer key={address} lead={lead} address={address} />);
}

function Offer({ lead, address }: { lead: Lead; address: string }) {
  const { t } = useTranslation();
  const { save, store } = useSession();
  const leadId = lead.id;
  const field = fieldFor(address, lead);
  const replaced = lead[field] && formatPhone(lead[field]);
  const dismissal: Change = { op: 'dismissOffer', payload: { leadId, address } };

  const dismiss = useToastedAction(() => save(dismissal));
  const accept = useToastedAction(async () => {
    const changes = changesToAccept(address, lead, selectRelations(store.getState(), lead));
    if (replaced) {
      const summary = t('people.offer.note', { label: t(`common.fields.${field}`), replaced });
      changes.push({ op: 'logActivity', payload: { leadId, type: 'note', summary } });
    }
    await save(...changes, dismissal);
    showToast(t('common.saved'));
  });

  return (
    <Card>
      <ListRow
        icon={field === 'email' ? Mail : Phone}
        tone="info"
        title={formatPhone(address)}
        detail={replaced ? t('people.offer.replacing', { replaced }) : t('people.offer.adding')}
      />
      <Row wrap>
        <Button grow variant="secondary" label={t('people.offer.dismiss')} onPress={dismiss.run} />
        <Button
          grow
          label={t(replaced ? 'people.offer.replace' : 'people.offer.add')}
          onPress={accept.run}
        />
      </Row>
    </Card>
  );
}
