import { toBase64 } from '@exodus/bytes/base64.js';
import { readWorkbook } from '../../../domain/importing/calls';
import { checkFileSize, IMPORT_LIMITS } from '../../../domain/importing/limits';
import { isWorkbook, readTextFile } from '../../../domain/importing/readFile';
import { callServer } from '../../api/callServer';
import { useTeam } from '../../context/team';
import { useBackend } from '../../hooks/useBackend';
import type { PickedFile } from '../../services/Services';
import { newDraft, type Draft } from './draft';

/** Makes a draft of a file, or of one sheet of a workbook. Only a workbook needs the server. */
export function useOpenFile() {
  const backend = useBackend();
  const team = useTeam();

  async function openSheet(fileName: string, base64: string, sheet: number | null): Promise<Draft> {
    const { table, ...tabs } = await callServer(backend, readWorkbook, { base64, sheet });
    return newDraft({ fileName, table, workbook: { ...tabs, base64 } }, team);
  }

  async function openFile(file: PickedFile): Promise<Draft> {
    checkFileSize(file.size);
    const bytes = await file.read();
    const fileName = file.name.slice(0, IMPORT_LIMITS.fileName);
    return isWorkbook(bytes)
      ? openSheet(fileName, toBase64(bytes), null)
      : newDraft({ fileName, ...readTextFile(bytes) }, team);
  }
  return { openFile, openSheet };
}
