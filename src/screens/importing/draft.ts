import { assignableMembers } from '../../../domain/access';
import type { WorkbookContents } from '../../../domain/importing/calls';
import type { ImportChoices } from '../../../domain/importing/choices';
import { unmappedColumns, type Destination } from '../../../domain/importing/fields';
import { suggestChoices, suggestLeftOut } from '../../../domain/importing/suggestMapping';
import { withoutColumns, type Table } from '../../../domain/importing/table';
import type { Team } from '../../store/selectors/account';
import { newId } from '../../utils/newId';

export interface OpenedFile {
  fileName: string;
  table: Table;
  isPhonebook?: boolean;
  /** What it takes to read another sheet. */
  workbook?: Omit<WorkbookContents, 'table'> & { base64: string };
}

export interface Choices extends ImportChoices {
  /** The columns that the member wants neither in a field nor in the note. */
  leftOut: number[];
}

/** A picked file on its way to being imported. */
export interface Draft extends OpenedFile {
  /** Made when the file is picked, so that every try is the same import. */
  importId: string;
  choices: Choices;
}

export interface ChoiceProps {
  draft: Draft;
  onChoose(changes: Partial<Choices>): void;
}

export function destinationOf({ workspace, stages, me, members }: Team): Destination {
  return { workspace, stages, owners: assignableMembers(me, members) };
}

export function newDraft(file: OpenedFile, team: Team): Draft {
  return {
    ...file,
    importId: newId(),
    choices: {
      ...suggestChoices(file.table, destinationOf(team)),
      ownerId: team.me.role === 'admin' && !file.isPhonebook ? null : team.me.id,
      leftOut: suggestLeftOut(file.table),
    },
  };
}

/** The table as it is read and sent. A column that was left out, and then given a field, is in it. */
export function chosenTable({ table, choices: { mapping, leftOut } }: Draft): Table {
  const unmapped = unmappedColumns(table.headings, mapping);
  return withoutColumns(
    table,
    leftOut.filter(column => unmapped.includes(column)),
  );
}
