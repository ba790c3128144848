import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { LeadFilter } from '../../domain/leads/filter';

/** Goes to the Leads tab, showing just the leads that pass a filter. */
export function useShowLeads(): (filter: LeadFilter) => void {
  const navigation = useNavigation();
  return useCallback(
    filter => navigation.navigate('Tabs', { screen: 'Leads', params: { filter } }, { pop: true }),
    [navigation],
  );
}
