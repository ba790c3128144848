import { importLeads, readWorkbook, undoImport } from '../../../domain/importing/calls';
import { ROLES } from '../../../domain/model/member';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { runImport } from './runImport';
import { runUndo } from './runUndo';
import { readWorkbookBytes } from './workbook';

export const importing: Feature = {
  calls: [
    forMember(readWorkbook, ROLES, (_, __, { base64 }) =>
      readWorkbookBytes(Buffer.from(base64, 'base64')),
    ),
    forMember(importLeads, ROLES, runImport),
    forMember(undoImport, ROLES, runUndo),
  ],
};
