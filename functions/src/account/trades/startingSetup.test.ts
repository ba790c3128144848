import { TRADES } from '../../../../domain/account/calls';
import { unknownPlaceholders } from '../../../../domain/leads/placeholders';
import { LANGUAGES } from '../../../../domain/model/member';
import { STARTING_STAGES } from '../../../../domain/model/workspace';
import { withField } from '../../../../domain/setup/customFields';
import { startingSetup } from './startingSetup';

const EVERY_SETUP = TRADES.flatMap(trade => LANGUAGES.map(language => [trade, language]));

test('a workspace with no trade starts with the spec’s stages', () => {
  expect(startingSetup('none', 'en').stages).toEqual(STARTING_STAGES);
});

test('an insurance adviser is reminded of renewals each year', () => {
  expect(startingSetup('insurance', 'en').customFields).toContainEqual(
    expect.objectContaining({
      label: 'Renewal date',
      reminder: { daysBefore: 30, repeatsYearly: true },
    }),
  );
});

test.each(TRADES)('the stages of a Hindi workspace for %s are in Hindi', trade => {
  const names = startingSetup(trade, 'hi').stages.map(stage => stage.name);

  expect(names.join()).not.toMatch(/[a-z]/i);
});

test.each(EVERY_SETUP)('the fields for %s in %s are ones that an Admin could make', (...choice) => {
  const { customFields } = startingSetup(...choice);
  const drafts = customFields.map(field => ({
    ...field,
    choices: field.choices.map(text => ({ text, savedText: null })),
  }));

  expect(drafts.reduce(withField, [])).toEqual(customFields);
});

test.each(EVERY_SETUP)('the messages for %s in %s use only known placeholders', (...choice) => {
  const setup = startingSetup(...choice);

  expect(setup.quickMessages.flatMap(({ body }) => unknownPlaceholders(body, setup))).toEqual([]);
});
