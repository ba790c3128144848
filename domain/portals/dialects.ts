import { z } from 'zod';
import type { FieldLine } from '../leadFields/describe';
import { linesOf, postedSchema, type Posted } from './postedLines';

/** A portal that sends a request of its own making. */
export type Dialect = 'indiaMart' | 'justDial' | 'googleAds';

const REPEAT_ID = /^(?:idempotencyKey|UNIQUE_QUERY_ID|lead_?id)$/i;

const googleColumnsSchema = z.array(
  z.looseObject({ column_id: z.string().nullish(), column_name: z.string().nullish() }),
);

/** Google's own questions are known by their ids, since their names follow the form's language. */
const GOOGLE_FIELD_IDS =
  /^(?:(?:FULL|FIRST|LAST|COMPANY)_NAME|PHONE_NUMBER|EMAIL|WORK_(?:EMAIL|PHONE)|CITY|STREET_ADDRESS)$/;

/** JustDial's `company` is the advertiser. */
const JUSTDIAL_LABELS = new Map([
  ['company', 'Listing'],
  ['dncmobile', 'Mobile is on the do-not-call list'],
  ['dncphone', 'Landline is on the do-not-call list'],
]);

/** A request's answers, whichever portal made it, and the id by which its repeats are known. */
export function readRequest(posted: Posted) {
  const { dialect, lines } = inPlainLines(posted);
  const repeatId = lines.find(({ label, value }) => value && REPEAT_ID.test(label))?.value;
  return { dialect, repeatId, lines: lines.filter(({ label }) => label !== 'idempotencyKey') };
}

function inPlainLines(posted: Posted): { dialect?: Dialect; lines: FieldLine[] } {
  const { user_column_data: googleColumns, ...besideColumns } = posted;
  const columns = googleColumnsSchema.safeParse(googleColumns).data;
  if (columns) {
    const answers = columns.flatMap(({ column_id: id, column_name: name, ...values }) => {
      const label = id && GOOGLE_FIELD_IDS.test(id) ? id : name || id || '';
      return linesOf({ [label]: Object.values(values) });
    });
    return { dialect: 'googleAds', lines: [...answers, ...linesOf(besideColumns)] };
  }

  const enquiry = [postedSchema.parse([posted.RESPONSE].flat()[0]), posted].find(
    candidate => 'UNIQUE_QUERY_ID' in candidate || 'SENDER_MOBILE' in candidate,
  );
  if (enquiry && [posted.RESPONSE].flat().length === 1)
    return { dialect: 'indiaMart', lines: linesOf(enquiry) };

  const lines = linesOf(posted);
  const isJustDial = 'leadid' in posted && ('leadtype' in posted || 'dncmobile' in posted);
  return isJustDial ? { dialect: 'justDial', lines: lines.map(wordJustDial) } : { lines };
}

function wordJustDial({ label, value }: FieldLine): FieldLine {
  const isFlag = label.startsWith('dnc') && /^[01]$/.test(value);
  const yesOrNo = value === '1' ? 'yes' : 'no';
  return { label: JUSTDIAL_LABELS.get(label) ?? label, value: isFlag ? yesOrNo : value };
}
