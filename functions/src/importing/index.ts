import { exportHistories } from '../../../domain/exporting/calls';
import { importLeads, readWorkbook, undoImport } from '../../../domain/importing/calls';
import { ROLES } from '../../../domain/model/member';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { findHistories } from './histories';
import { runImport } from './runImport';
import { runUndo } from './runUndo';
import { readWorkbookBytes } from './workbook';

export const importing: Feature = {
  calls: [
    forMember(readWorkbook, ROLES, (_, __, { base64, sheet }) =>
      readWorkbookBytes(Buffer.from(base64, 'base64'), sheet),
    ),
    forMember(importLeads, ROLES, runImport),
    forMember(undoImport, ROLES, runUndo),
    forMember(exportHistories, ROLES, findHistories),
  ],
};
