import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { matchedLine } from '../../../domain/search/matchedLine';
import { formatPhone } from '../../../domain/wording/format';
import { useSession } from '../../context/session';
import { selectSearchScope } from '../../store/selectors/search';

/** Why a search found a lead, such as "Company: Bharat Forge". Null if its name says why. */
export function useMatchedLine(lead: Lead, search: string): string | null {
  const { t } = useTranslation();
  const { store } = useSession();
  if (search === '') return null;

  // Read without subscribing: a row is drawn again when its lead or the search changes.
  const line = matchedLine(lead, search, selectSearchScope(store.getState()));
  if (!line) return null;
  const { source, text } = line;
  if (typeof source === 'object') return `${source.label}: ${text}`;
  if (source === 'note') return `${t('people.note')}: ${text}`;
  return `${t(`common.fields.${source}`)}: ${formatPhone(text)}`;
}
