import { assignableMembers } from '../../../domain/access';
import type { FileContents, ImportChoices } from '../../../domain/importing/calls';
import type { Destination } from '../../../domain/importing/fields';
import type { Team } from '../../store/selectors/account';

/** A picked file on its way to being imported. */
export interface Draft extends FileContents {
  /** Made when the file is picked, so that every try is the same import. */
  importId: string;
  fileName: string;
  choices: ImportChoices;
}

export function destinationOf({ workspace, stages, me, members }: Team): Destination {
  return { workspace, stages, owners: assignableMembers(me, members) };
}
