import { expect, test } from './support/fixtures';
import { centreOf, swipe, touchDown } from './support/touch';

const SCREEN_EDGE = 356;

let lead, card, liftedCard, heading;

test.beforeEach(async ({ phone, demo, page }) => {
  const inStage = id => demo.leads.filter(each => each.stageId === id);
  [lead] = inStage('contact').sort((a, b) => b.updatedAt - a.updatedAt);
  card = page.getByTestId('column-contact').getByText(lead.name).first();
  liftedCard = page.getByTestId('lifted-card');
  /** A column's heading, once it has gained that many leads. */
  heading = (name, gained = 0) =>
    page.getByLabel(`${name}: ${inStage(name.toLowerCase()).length + gained} leads`);

  await phone.signIn(demo.admin);
  await phone.openTab('Pipeline');
  await heading('Contact').waitFor();
});

test('a long press lifts a card, and dropping it on the next column moves it', async ({
  phone,
  page,
}) => {
  await phone.photograph('pipeline');
  const finger = await touchDown(page, await centreOf(card));
  await liftedCard.waitFor();
  await finger.slideTo({ x: 300, y: 380 });
  await phone.photograph('pipeline-drag');
  await finger.lift();

  await expect(heading('Demo', 1)).toBeInViewport({ ratio: 1 });
  await expect(heading('Contact', -1)).toBeAttached();
  await expect(page.getByTestId('column-demo').getByText(lead.name).first()).toBeInViewport();
});

test('a card held at the edge scrolls the board to Lost, which asks why', async ({
  phone,
  page,
}) => {
  const finger = await touchDown(page, await centreOf(card));
  await liftedCard.waitFor();
  await finger.slideTo({ x: SCREEN_EDGE });
  await expect(heading('Lost')).toBeInViewport({ ratio: 1 });
  await finger.lift();
  await phone.photograph('lost-reason');
  await phone.tap('Price too high');

  await expect(heading('Lost', 1)).toBeVisible();
});

test('a plain swipe across a card only scrolls the board', async ({ page }) => {
  await swipe(page, { ...(await centreOf(card)), x: 220 }, { x: 10 });

  await expect(heading('Contact')).not.toBeInViewport({ ratio: 0.5 });
  await expect(heading('Contact')).toBeAttached();
  await expect(liftedCard).toBeHidden();
});

test('a plain swipe up a column only scrolls it', async ({ page }) => {
  await swipe(page, { x: 120, y: 600 }, { y: 250 });

  await expect(card).not.toBeInViewport();
  await expect(heading('Contact')).toBeInViewport({ ratio: 1 });
});

test('the list view moves a lead without a drag', async ({ phone }) => {
  await phone.tap('List view');
  await phone.photograph('pipeline-list');
  await phone.control(`Move ${lead.name}`).first().tap();
  await phone.tap('Won', 'radio');

  await expect(heading('Contact', -1)).toBeVisible();
});
