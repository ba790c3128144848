import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AwaitLeads } from '../../components/AwaitLeads';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ScopeNote } from '../../components/ScopeNote';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useMoveLead } from '../../hooks/useMoveLead';
import { space } from '../../theme/tokens';
import { AddLeadButton } from '../leads/AddLeadButton';
import { Clock } from '../leads/Clock';
import { Board } from './Board';
import { OwnerFilter } from './OwnerFilter';
import { StageList } from './StageList';
import { useOwnersBoard } from './useOwnersBoard';

export function PipelineScreen() {
  const { t } = useTranslation();
  const [isList, setIsList] = useState(false);
  return (
    <Screen
      title={t('common.tabs.Pipeline')}
      subtitle={t(isList ? 'pipeline.listHint' : 'pipeline.boardHint')}
      actions={
        <>
          <AddLeadButton />
          <IconButton
            icon={isList ? SquareKanban : List}
            label={t(isList ? 'pipeline.boardView' : 'pipeline.listView')}
            onPress={() => setIsList(!isList)}
          />
        </>
      }
    >
      <Column style={styles.gutter}>
        <ScopeNote />
      </Column>
      <AwaitLeads>
        <Clock>
          <Deals isList={isList} />
        </Clock>
      </AwaitLeads>
    </Screen>
  );
}

function Deals({ isList }: { isList: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { columns, hasLeads, owners, owner, chooseOwner } = useOwnersBoard();
  const { chooseStage, moveTo, sheets } = useMoveLead();
  if (!hasLeads) return <NoLeads />;

  const openValue = columns
    .filter(({ stage }) => stage.kind === 'open')
    .reduce((sum, { value }) => sum + value, 0);
  return (
    <>
      <Row wrap spread style={[styles.gutter, styles.summary]}>
        <Text variant="body">
          {t('pipeline.openValue', { value: format.shortMoney(openValue) })}
        </Text>
        {owners.length > 1 && <OwnerFilter owners={owners} chosen={owner} onChange={chooseOwner} />}
      </Row>
      {isList ? (
        <StageList columns={columns} onMove={chooseStage} />
      ) : (
        <Board columns={columns} onMove={chooseStage} onDrop={moveTo} />
      )}
      {sheets}
    </>
  );
}

function NoLeads() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={SquareKanban}
      title={t('pipeline.empty.title')}
      message={t('pipeline.empty.message')}
    >
      <Button
        icon={Plus}
        label={t('pipeline.empty.add')}
        onPress={() => navigation.navigate('LeadForm')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.lg },
  summary: { paddingBottom: space.sm, rowGap: 0 },
});
