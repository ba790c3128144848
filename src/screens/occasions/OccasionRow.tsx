import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { changesToMark, type Occasion } from '../../../domain/occasions/comingUp';
import { daysBetween } from '../../../domain/occasions/occurrence';
import { Chip, ChipGroup } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../context/session';
import { useToastedAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useOfferUndo } from '../../hooks/useOfferUndo';
import { ContactIcons } from '../contacting/ContactIcons';
import { useDealWords } from '../people/useDealWords';

export function OccasionRow({ occasion, today }: { occasion: Occasion; today: string }) {
  const { lead, alsoOn, field, day } = occasion;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { save } = useSession();
  const format = useFormat();
  const words = useDealWords();
  const offerUndo = useOfferUndo();
  const doneLabel = t(field.reminder.repeatsYearly ? 'occasions.doneForYear' : 'common.done');
  const named = (action: string) => `${action}: ${lead.name}`;

  const markDone = useToastedAction(async () => {
    await save(...changesToMark(occasion, true));
    offerUndo(named(doneLabel), changesToMark(occasion, false));
  });

  function when() {
    const days = daysBetween(today, day);
    if (days === 0) return t('common.today');
    if (Math.abs(days) === 1) return t(days > 0 ? 'common.tomorrow' : 'common.yesterday');
    const distance = { count: Math.abs(days), day: format.day(day) };
    return t(days > 0 ? 'occasions.ahead' : 'occasions.missed', distance);
  }

  const deals = alsoOn.length > 0 ? t('occasions.deals', { count: alsoOn.length + 1 }) : null;
  const lines = [`${field.label}: ${when()}`, deals ?? words.facts(lead, lead.dealName)];
  return (
    <Column>
      <Row gap="xs">
        <Column grow>
          <ListRow
            title={lead.name}
            detail={lines.filter(Boolean).join('\n')}
            end={null}
            onPress={() => navigation.navigate('Lead', { leadId: lead.id })}
          />
        </Column>
        <ContactIcons lead={lead} />
      </Row>
      <ChipGroup>
        <Chip
          icon={Plus}
          label={t('people.newDeal')}
          aria-label={named(t('people.newDeal'))}
          onPress={() =>
            navigation.navigate('NewDeal', {
              leadId: lead.id,
              savedWith: changesToMark(occasion, true),
            })
          }
        />
        <Chip icon={Check} label={doneLabel} aria-label={named(doneLabel)} onPress={markDone.run} />
      </ChipGroup>
    </Column>
  );
}

export function keyOf({ lead, field }: Occasion): string {
  return `${lead.id} ${field.id}`;
}
