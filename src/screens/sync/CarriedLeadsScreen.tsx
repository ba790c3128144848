import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { assignableMembers } from '../../../domain/access';
import { isTooManyToCarry, MOST_LEADS_CARRIED } from '../../../domain/leads/carrying';
import { countLeads } from '../../api/leads';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column, Divider, ListGap } from '../../components/Layout';
import { RemoteView } from '../../components/RemoteView';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOut';
import { Text } from '../../components/Text';
import { CheckRow } from '../../components/Toggles';
import { useTeam } from '../../context/team';
import { useBackend } from '../../hooks/useBackend';
import { useLoaded } from '../../hooks/useRemote';
import { useStoreSelector } from '../../hooks/useStore';
import { ownersChosen } from '../../store/feeds';
import { space } from '../../theme/tokens';

/** Chooses whose leads the phone carries. */
export function CarriedLeadsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const backend = useBackend();
  const { me, members } = useTeam();
  const { chosenOwnerIds, isOverLimit } = useStoreSelector(state => state.feeds);
  const [owners] = useState(() => assignableMembers(me, members));
  const everyone = owners.map(owner => owner.id);
  const [chosen, setChosen] = useState(
    chosenOwnerIds?.filter(id => everyone.includes(id)) ?? (isOverLimit ? [me.id] : everyone),
  );

  const counts = useLoaded(
    useCallback(
      async () =>
        new Map(
          await Promise.all(
            owners.map(async ({ id }) => [id, await countLeads(backend, id)] as const),
          ),
        ),
      [backend, owners],
    ),
  );
  const total = chosen.reduce((sum, id) => sum + (counts.data?.get(id) ?? 0), 0);
  const isTooMany = isTooManyToCarry(chosen, total);
  const isEveryone = chosen.length === everyone.length;

  function carry() {
    dispatch(ownersChosen(isEveryone && total <= MOST_LEADS_CARRIED ? null : chosen));
    if (navigation.canGoBack()) navigation.goBack();
  }

  const footer = counts.data && (
    <>
      <Text variant="body" color={isTooMany ? 'danger' : 'muted'} aria-live="polite">
        {t(isTooMany ? 'sync.scope.tooMany' : 'sync.scope.total', {
          total,
          limit: MOST_LEADS_CARRIED,
        })}
      </Text>
      <Button
        label={t('sync.scope.carry')}
        disabled={isTooMany || chosen.length === 0}
        onPress={carry}
      />
    </>
  );

  return (
    <Screen
      title={t('sync.scope.title')}
      actions={isOverLimit && <SignOutButton />}
      footer={footer}
    >
      <RemoteView remote={counts}>
        {leadCounts => (
          <FlashList
            data={owners}
            extraData={chosen}
            keyExtractor={owner => owner.id}
            contentContainerStyle={styles.list}
            ItemSeparatorComponent={ListGap}
            ListHeaderComponent={
              <Column gap="sm" style={styles.header}>
                <Banner text={t('sync.scope.explanation', { limit: MOST_LEADS_CARRIED })} />
                <CheckRow
                  title={t('sync.scope.everyone')}
                  value={isEveryone}
                  onChange={isOn => setChosen(isOn ? everyone : [])}
                />
                <Divider />
              </Column>
            }
            renderItem={({ item: { id, displayName } }) => (
              <CheckRow
                title={displayName}
                detail={t('common.leadCount', { count: leadCounts.get(id) ?? 0 })}
                value={chosen.includes(id)}
                onChange={isOn =>
                  setChosen(isOn ? [...chosen, id] : chosen.filter(each => each !== id))
                }
              />
            )}
          />
        )}
      </RemoteView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { paddingBottom: space.sm },
});
