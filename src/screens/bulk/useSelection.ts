import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Lead } from '../../../domain/model/lead';
import { useScreenSelector } from '../../hooks/useStore';
import { selectLeads } from '../../store/selectors/leads';

const NO_LEADS: readonly Lead[] = [];

export interface Selection {
  isOn: boolean;
  /** Every ticked lead, also those that were ticked under another search or filter. */
  leads: readonly Lead[];
  isAllTicked: boolean;
  has(leadId: string): boolean;
  /** Each of these three also starts selecting. */
  toggle(leadId: string): void;
  tickAll(): void;
  tickNone(): void;
  end(): void;
}

export function useSelection(listed: readonly Lead[]): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isOn = ids !== null;
  const held = useScreenSelector(state => (isOn ? selectLeads(state) : NO_LEADS));
  const leads = useMemo(() => held.filter(lead => ids?.has(lead.id)), [held, ids]);
  const isAllTicked = useMemo(
    () => listed.length > 0 && listed.every(lead => ids?.has(lead.id)),
    [listed, ids],
  );

  const toggle = useCallback((leadId: string) => {
    setIds(before => {
      const after = new Set(before);
      if (after.has(leadId)) after.delete(leadId);
      else after.add(leadId);
      return after;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isOn || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isOn]),
  );

  return {
    isOn,
    leads,
    isAllTicked,
    has: leadId => ids?.has(leadId) ?? false,
    toggle,
    tickAll: () => setIds(new Set([...leads, ...listed].map(lead => lead.id))),
    tickNone: () => setIds(new Set()),
    end: () => setIds(null),
  };
}
