import { exportColumns, exportRows } from '../../../domain/exporting/columns';
import { exportFileName, FILE_FORMATS, type FileFormat } from '../../../domain/exporting/formats';
import type { Lead } from '../../../domain/model/lead';
import { usePreferences } from '../../context/PreferencesProvider';
import { useServices } from '../../context/services';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useSlicedWork } from '../../hooks/useSlicedWork';

/** Writes leads to a file on the phone, and opens the share sheet with it. */
export function useFileExport() {
  const { sharing } = useServices();
  const { language } = usePreferences();
  const team = useTeam();
  const { run, stop, fraction } = useSlicedWork();

  const action = useAction(async (leads: readonly Lead[], format: FileFormat, scope: string) => {
    const { createWriter, mimeType } = FILE_FORMATS[format];
    const columns = exportColumns(team, language);
    const writer = createWriter(columns, leads.length);
    const isWhole = await run(leads, slice => writer.add(exportRows(slice, columns)));
    if (!isWhole) return;
    await sharing.shareFile({
      name: exportFileName(scope, format, Date.now()),
      mimeType,
      bytes: writer.finish(),
    });
  });
  return { ...action, stop, fraction };
}
