import type { ExportReport } from '../../../domain/team/calls';
import { useServices } from '../../context/services';
import { useTeam } from '../../context/team';
import { keepExportReport, sendExportReports } from '../../sync/exportReports';
import { newId } from '../../utils/newId';

/** Await it before a file leaves the phone. It waits only for storage, never for the network. */
export function useRecordExport() {
  const services = useServices();
  const { me, workspace } = useTeam();

  return async (file: Pick<ExportReport, 'count' | 'format'>): Promise<void> => {
    const report = { ...file, id: newId(), workspaceId: workspace.id, at: Date.now() };
    await keepExportReport(services, me.id, report);
    sendExportReports(services);
  };
}
