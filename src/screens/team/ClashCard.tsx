import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { dismissClash } from '../../../domain/team/calls';
import type { Clash, ClashSide } from '../../../domain/team/clashes';
import { callServer } from '../../api/callServer';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { StageBadge } from '../../components/LeadBadges';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useToastedAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { MergeSheet } from '../people/MergeSheet';

interface Props {
  clash: Clash;
  now: number;
  onSettled(): void;
}

export function ClashCard({ clash: { id, at, first, second }, now, onSettled }: Props) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { save } = useSession();
  const format = useFormat();
  const names = useNames();
  const [sheet, setSheet] = useState<'merge' | 'reassign' | 'dismiss' | null>(null);
  const close = () => setSheet(null);
  const both: [Lead, Lead] | null = first.lead && second.lead && [first.lead, second.lead];

  const give = useToastedAction(async (lead: Lead, toOwnerId: string) => {
    await save({
      op: 'reassignLead',
      payload: { leadId: lead.id, fromOwnerId: lead.ownerId, toOwnerId },
    });
    showToast(t('team.clashes.given', { name: names.member(toOwnerId) }));
    onSettled();
  });
  const giving = (lead: Lead, { ownerId }: Lead) => ({
    title: t('team.clashes.giveBothTo', { name: names.member(ownerId) }),
    onPress: () => give.run(lead, ownerId),
  });

  return (
    <Card
      title={(first.lead ?? second.lead)?.name}
      action={
        <Text variant="caption" color="muted">
          {format.ago(at, now)}
        </Text>
      }
    >
      <Side side={first} now={now} />
      <Side side={second} now={now} />
      {!both && <Text color="muted">{t('team.clashes.needsAdmin')}</Text>}
      {both && (
        <Row wrap>
          <Button grow label={t('team.clashes.merge')} onPress={() => setSheet('merge')} />
          <Button
            grow
            variant="secondary"
            label={t('team.clashes.reassign')}
            onPress={() => setSheet('reassign')}
          />
        </Row>
      )}
      <Button
        variant="quiet"
        label={t('team.clashes.dismiss')}
        onPress={() => setSheet('dismiss')}
      />

      {both && sheet === 'merge' && <MergeSheet leads={both} onDone={onSettled} onClose={close} />}
      {both && sheet === 'reassign' && (
        <MenuSheet
          title={t('team.clashes.reassign')}
          items={[giving(both[1], both[0]), giving(both[0], both[1])]}
          onClose={close}
        />
      )}
      {sheet === 'dismiss' && (
        <ConfirmSheet
          title={t('team.clashes.dismissTitle')}
          message={t('team.clashes.dismissMessage')}
          confirmLabel={t('team.clashes.keepBoth')}
          onConfirm={() => callServer(backend, dismissClash, { id }).then(onSettled)}
          onClose={close}
        />
      )}
    </Card>
  );
}

function Side({ side: { ownerId, lead }, now }: { side: ClashSide; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const name = useNames().member(ownerId);
  const owner = { start: <Avatar name={name} />, title: name };
  if (!lead) return <ListRow {...owner} detail={t('team.clashes.outside')} />;

  const facts = [
    t('team.clashes.added', { day: format.nearDay(lead.createdAt, now) }),
    lead.lastContactAt === null
      ? t('team.clashes.noContact')
      : t('team.clashes.lastContact', { day: format.nearDay(lead.lastContactAt, now) }),
  ];
  return (
    <ListRow
      {...owner}
      detail={facts.join('\n')}
      badge={<StageBadge stageId={lead.stageId} />}
      onPress={() => navigation.dispatch(StackActions.push('Lead', { leadId: lead.id }))}
    />
  );
}
