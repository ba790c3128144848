import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';

/** Words that tell one of a person's deals from another. */
export function useDealWords() {
  const { t } = useTranslation();
  const { me } = useTeam();
  const format = useFormat();
  const names = useNames();

  return {
    title: ({ dealName, createdAt }: Lead) =>
      dealName ?? t('people.dealOf', { day: format.day(createdAt) }),
    /** Its value, and its owner if that is someone else, after any `leading` words. */
    facts: ({ dealValue, ownerId }: Lead, ...leading: (string | null)[]) =>
      [
        ...leading,
        dealValue !== null && format.money(dealValue),
        ownerId !== me.id && t('common.ownedBy', { name: names.member(ownerId) }),
      ]
        .filter(Boolean)
        .join(' · '),
  };
}
