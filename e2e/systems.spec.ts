import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const TOWER_COUNT = 12;

const getCard = (app, name) => app.getByRole('button', { name: new RegExp(`^${name}`) });

/** Signs in to "Tower 1" to "Tower 12", all OK, and resolves with the last one. */
async function openTowerList({ app, phone, organization }) {
  const towers = await Promise.all(
    Array.from({ length: TOWER_COUNT }, async (_, index) => {
      const tower = await organization.createSystem({ name: `Tower ${index + 1}` });
      await organization.sendReading(tower.pointId, 7.2);
      return tower;
    }),
  );
  await phone.signIn(await organization.createUser());
  await expect(getCard(app, 'Tower 1, OK')).toBeVisible();
  return towers.at(-1);
}

/** Opens the Overview tab of a system whose pH is 7.2, and resolves with that system. */
async function openMainPool({ app, phone, organization }) {
  const system = await organization.createSystem();
  await organization.sendReading(system.pointId, 7.2);
  await phone.signIn(await organization.createUser());
  await getCard(app, 'Main pool, OK').click();
  return system;
}

test("a posted 9.0 turns the open system's tile and badge to alarm", async ({
  app,
  phone,
  organization,
}) => {
  const { pointId } = await openMainPool({ app, phone, organization });
  await app.getByRole('tab', { name: 'Live' }).click();
  await expect(getCard(app, 'pH, 7.20, OK')).toBeVisible();

  await organization.sendReading(pointId, 9);

  await expect(getCard(app, 'pH, 9.00, Alarm')).toBeVisible();
  await expect(app.getByText(/^Alarm · Seen/)).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(getCard(app, 'Main pool, Alarm')).toContainText('Alarm');
});

test("a system's header names a new alarm and since when", async ({ app, phone, organization }) => {
  const { pointId } = await openMainPool({ app, phone, organization });

  await organization.sendReading(pointId, 9);

  await expect(getCard(app, 'pH 9.00 is above 8.5 Since')).toBeVisible();
});

test('a double tap leaves a menu open', async ({ app, phone, organization }) => {
  await openMainPool({ app, phone, organization });

  // Both taps run in one task, so that their interval does not depend on the machine's load.
  await app.getByRole('button', { name: 'System menu' }).evaluate(async button => {
    const { x, y, width, height } = button.getBoundingClientRect();
    for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
      button.ownerDocument.elementFromPoint(x + width / 2, y + height / 2).click();
      await Promise.resolve();
    }
  });
  await app.getByRole('button', { name: 'Open dashboard' }).click();

  await expect(app.getByRole('tab', { name: 'Live', selected: true })).toBeVisible();
});

test('a new alarm comes into view when the list is at the top', async ({
  app,
  phone,
  organization,
}) => {
  const lastTower = await openTowerList({ app, phone, organization });

  await organization.sendReading(lastTower.pointId, 9);

  await expect(getCard(app, `${lastTower.name}, Alarm.*9.00`)).toBeInViewport({ ratio: 1 });
});

test('a new alarm does not move the cards of a scrolled list', async ({
  app,
  page,
  phone,
  organization,
}) => {
  const lastTower = await openTowerList({ app, phone, organization });
  await getCard(app, 'Tower 1, OK').hover();
  await page.mouse.wheel(0, 600);
  const card = getCard(app, 'Tower 5, OK');
  await expect(card).toBeInViewport({ ratio: 1 });
  await card.hover();
  const expectedBox = await card.boundingBox();

  await organization.sendReading(lastTower.pointId, 9);

  await expect(app.getByRole('radio', { name: 'Alarm, 1' })).toBeVisible();
  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});
