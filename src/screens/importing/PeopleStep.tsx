import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createTextsReader } from '../../../domain/importing/rowTexts';
import type { TableRow } from '../../../domain/importing/table';
import { looseKey } from '../../../domain/readers/text';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Column, Divider, ListGap, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { CheckRow } from '../../components/Toggles';
import { space } from '../../theme/tokens';
import type { Draft } from './draft';
import { excerpt } from './excerpt';

interface Props {
  phonebook: Draft;
  tickedBefore: TableRow[];
  onDone(rows: TableRow[]): void;
  onBack(): void;
}

/** A phonebook holds family and plumbers too, so nobody is taken until they are ticked. */
export function PeopleStep({ phonebook, tickedBefore, onDone, onBack }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState(() => new Set(tickedBefore));
  const people = useMemo(() => peopleOf(phonebook), [phonebook]);
  const found = useMemo(() => {
    const wanted = looseKey(search);
    return people.filter(person => person.searched.includes(wanted));
  }, [people, search]);

  function tick(chosen: typeof people, isTicked: boolean) {
    const next = new Set(ticked);
    chosen.forEach(({ row }) => (isTicked ? next.add(row) : next.delete(row)));
    setTicked(next);
  }

  const footer = (
    <Row wrap>
      <Button grow variant="secondary" label={t('importing.map.otherFile')} onPress={onBack} />
      <Button
        grow
        label={t('importing.people.next')}
        disabled={ticked.size === 0}
        onPress={() => onDone(phonebook.table.rows.filter(row => ticked.has(row)))}
      />
    </Row>
  );

  return (
    <Screen
      title={t('importing.people.title')}
      subtitle={t('importing.people.ticked', { ticked: ticked.size, total: people.length })}
      footer={footer}
    >
      <Column gap="sm" style={styles.header}>
        <SearchField label={t('importing.people.search')} value={search} onChangeText={setSearch} />
        {found.length > 0 && (
          <CheckRow
            title={t('importing.people.all', { total: found.length })}
            value={found.every(({ row }) => ticked.has(row))}
            onChange={isTicked => tick(found, isTicked)}
          />
        )}
        <Divider />
      </Column>
      <FlashList
        data={found}
        extraData={ticked}
        keyExtractor={({ row }) => String(row.number)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={<Text color="muted">{t('importing.people.none')}</Text>}
        renderItem={({ item: person }) => (
          <CheckRow
            start={<Avatar name={person.name} />}
            title={excerpt(person.name) || t('importing.causes.noName')}
            detail={excerpt(person.detail)}
            value={ticked.has(person.row)}
            onChange={isTicked => tick([person], isTicked)}
          />
        )}
      />
      <DiscardGuard hasChanges={ticked.size > 0} isSaving={() => false} />
    </Screen>
  );
}

function peopleOf({ table, choices }: Draft) {
  const textsOf = createTextsReader(choices.mapping);
  return table.rows.map(row => {
    const { name = '', phone = '', email = '', company = '' } = textsOf(row.cells);
    const [address] = (phone || email).split('\n');
    const detail = [address, company].filter(Boolean).join(' · ');
    return { row, name, detail, searched: looseKey([name, phone, email, company].join('|')) };
  });
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.xs },
  list: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
