import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AuditEntry } from '../../../domain/team/audit';
import { setExportSwitch } from '../../../domain/team/calls';
import { AUDIT_PAGE_SIZE, readAuditLog } from '../../api/auditLog';
import { callServer } from '../../api/callServer';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { SwitchRow } from '../../components/Toggles';
import { useTeam } from '../../context/team';
import { useToastedAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme/tokens';
import { PagedList } from './PagedList';

const ICONS = { export: Download, roleChange: Users, bulkDeletion: Trash, exportSwitch: Lock };

export function AuditLogScreen() {
  const { t } = useTranslation();
  const backend = useBackend();
  const { agentsMayExport } = useTeam().workspace;
  const loadAfter = useCallback((last?: AuditEntry) => readAuditLog(backend, last), [backend]);
  const setSwitch = useToastedAction((isOn: boolean) =>
    callServer(backend, setExportSwitch, { agentsMayExport: isOn }),
  );

  return (
    <Screen title={t('settings.links.AuditLog')} subtitle={t('team.log.subtitle')}>
      <PagedList
        // Moving the switch adds a line, so the log is read again.
        key={String(agentsMayExport)}
        loadAfter={loadAfter}
        pageSize={AUDIT_PAGE_SIZE}
        header={
          <Card style={styles.head}>
            <SwitchRow
              title={t('team.log.agentsMayExport')}
              detail={t('team.log.switchHint')}
              value={agentsMayExport}
              disabled={setSwitch.isBusy}
              onChange={setSwitch.run}
            />
          </Card>
        }
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('team.log.none')}
            message={t('team.log.noneHint')}
          />
        }
      >
        {entry => <LogLine entry={entry} />}
      </PagedList>
    </Screen>
  );
}

function LogLine({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = entry.byName;

  function describe() {
    switch (entry.kind) {
      case 'export': {
        const leads = t('common.leadCount', { count: entry.count });
        return t(`team.log.exported.${entry.format}`, { name, leads });
      }
      case 'bulkDeletion':
        return t('team.log.deleted', {
          name,
          leads: t('common.leadCount', { count: entry.count }),
        });
      case 'roleChange':
        return t('team.log.changedRole', {
          name,
          member: entry.memberName,
          from: t(`common.roles.${entry.from}`),
          to: t(`common.roles.${entry.to}`),
        });
      case 'exportSwitch':
        return t(entry.agentsMayExport ? 'team.log.switchedOn' : 'team.log.switchedOff', { name });
    }
  }
  return (
    <ListRow icon={ICONS[entry.kind]} title={describe()} detail={format.dayAndTime(entry.at)} />
  );
}

const styles = StyleSheet.create({
  head: { marginBottom: space.lg },
});
