import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { TabRoutes } from '../../navigation/routes';
import { ALL_LEADS, type LeadQuery } from '../../store/selectors/views';

/** The list's search, filter and sort. A filter sent by another screen replaces the first two. */
export function useLeadQuery(): [LeadQuery, (changes: Partial<LeadQuery>) => void] {
  const { params } = useRoute<RouteProp<TabRoutes, 'Leads'>>();
  const [takenParams, setTakenParams] = useState<TabRoutes['Leads']>();
  const [query, setQuery] = useState(ALL_LEADS);
  const change = useCallback(
    (changes: Partial<LeadQuery>) => setQuery(before => ({ ...before, ...changes })),
    [],
  );

  if (params && params !== takenParams) {
    setTakenParams(params);
    change({ search: '', filter: params.filter });
  }
  return [query, change];
}
