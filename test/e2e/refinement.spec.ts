import { expect, test } from './support/fixtures';

const REFINEMENTS = [
  { message: 'shorter', expectedKm: 7, expectedShape: 'Circular', hasPoi: false },
  { message: 'add a pub at the end', expectedKm: 7, expectedShape: 'Circular', hasPoi: true },
  { message: 'less climbing', expectedKm: 7, expectedShape: 'Circular', hasPoi: true },
  { message: 'add 2 km', expectedKm: 9, expectedShape: 'Circular', hasPoi: true },
  { message: 'actually no pub', expectedKm: 9, expectedShape: 'Circular', hasPoi: false },
  { message: 'make it there and back', expectedKm: 9, expectedShape: 'There and back', hasPoi: false },
  { message: 'undo', expectedKm: 9, expectedShape: 'Circular', hasPoi: false },
  { message: 'something else', expectedKm: 9, expectedShape: 'Circular', hasPoi: false },
];

test('the map and the cards follow eight successive refinements', async ({ plan }) => {
  await plan.sendMessage('10 km loop from here');

  for (const { message, expectedKm, expectedShape, hasPoi } of REFINEMENTS) {
    await test.step(message, async () => {
      const previousLineIds = await plan.getLineIds();
      await plan.sendMessage(message);

      await plan.expectOptionsNear(expectedKm);
      expect(await plan.getLineIds()).not.toEqual(previousLineIds);
      await expect(plan.optionCards.filter({ hasNotText: expectedShape })).toHaveCount(0);
      expect((await plan.poiMarkers.count()) > 0).toBe(hasPoi);
    });
  }
});

test('a constraint is removed from the row of request chips', async ({ plan }) => {
  await plan.sendMessage('8 km from here with a pub');

  await plan.requestChips.getByRole('button', { name: /pub/i }).click();

  await expect(plan.requestChips).not.toContainText(/pub/i);
  await plan.expectOptionsNear(8);
});

test('messages sent without waiting apply in order', async ({ plan }) => {
  for (const message of ['20 km from here', 'shorter', 'shorter']) await plan.submitMessage(message);

  await expect(plan.requestChips).toContainText('9.8 km');
  await plan.expectOptionsNear(9.8);
});

for (const [description, message, expectedReply] of [
  ['an unknown place', 'from Zzyzxton', /couldn.t find that place/],
  ['an emoji-only message', '🥾🥾', /words/],
  ['an over-long message', 'walk '.repeat(200), /500/],
] as const) {
  test(`${description} is explained and leaves the options unchanged`, async ({ plan }) => {
    await plan.sendMessage('5 km from here');
    const expectedLineIds = await plan.getLineIds();

    await plan.sendMessage(message);

    await expect(plan.latestReply).toContainText(expectedReply);
    expect(await plan.getLineIds()).toEqual(expectedLineIds);
  });
}

test('a corrupt bundle file is explained and plans nothing', async ({ page, plan }) => {
  await page.route(/\.bin/, (route) => route.fulfill({ body: Buffer.alloc(4096, 1) }));

  await plan.sendMessage('5 km from here');

  await expect(plan.latestReply).toContainText(/damaged/);
  await expect(plan.optionCards).toHaveCount(0);
});
