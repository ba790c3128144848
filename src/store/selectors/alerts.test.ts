import { aLead } from '../../../__tests__/support/samples';
import { followUpAlert } from '../../../domain/alerts/alert';
import { MINUTE } from '../../../domain/time';
import { accountReceived } from '../account';
import { ownersChanged } from '../feeds';
import { leadsReceived } from '../leads';
import { alertsHandled } from '../notifications';
import { rootReducer } from '../rootReducer';
import { selectIsNews } from './alerts';

const DUE_AT = 100 * MINUTE;
const lead = aLead({ nextFollowUpAt: DUE_AT });
const single = { ...followUpAlert(lead, DUE_AT), createdAt: DUE_AT + MINUTE };
const several = { id: 'several', kind: 'followUpsDue', leadId: null, createdAt: DUE_AT + MINUTE };

const stateWith = (held, handledIds = []) =>
  [
    accountReceived({ me: { id: 'priya' } }),
    ownersChanged(['priya']),
    leadsReceived([held]),
    alertsHandled(handledIds),
  ].reduce(rootReducer, undefined);

describe.each([single, several])('the alert $kind', alert => {
  test('is news to a phone that gave no reminder', () => {
    expect(selectIsNews(stateWith(lead), alert)).toBe(true);
  });

  test('is no news after the phone’s own reminder', () => {
    expect(selectIsNews(stateWith(lead, [single.id]), alert)).toBe(false);
  });

  test('is no news once the lead has been contacted', () => {
    expect(selectIsNews(stateWith({ ...lead, lastContactAt: DUE_AT }), alert)).toBe(false);
  });
});
