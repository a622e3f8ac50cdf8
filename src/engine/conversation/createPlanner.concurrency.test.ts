import {
  createTestPlanner,
  GRID_PATH_SOURCE,
  summariseRequest,
} from '../../../test/support/conversation/createTestPlanner';

function sendAtOnce(...messages) {
  const planner = createTestPlanner();
  return Promise.all(messages.map((text) => planner.send({ type: 'text', text })));
}

test('quick refinements all apply, in order, and only the last gets a reply', async () => {
  const turns = await sendAtOnce('10 km from Hope', 'cut 2 km', 'shorter', 'flatter');
  expect(turns.map((turn) => turn.reply !== null)).toEqual([false, false, false, true]);
  expect(summariseRequest(turns[3])).toBe('From Hope, 5.6 km, Less climbing');
});

test('a message sent during a search cancels it and keeps its changes', async () => {
  let secondTurn;
  const fetchWays = (...args) => {
    secondTurn ??= planner.send({ type: 'text', text: 'shorter' });
    return GRID_PATH_SOURCE.fetchWays(...args);
  };
  const planner = createTestPlanner({ pathSource: { fetchWays } });

  expect(await planner.send({ type: 'text', text: '10 km run from here' })).toMatchObject({
    reply: null,
    newOptions: [],
  });
  expect(summariseRequest(await secondTurn)).toBe('7 km, Run');
});

test('a newer message that fails does not lose the search that it cancelled', async () => {
  const [, turn] = await sendAtOnce('8 km from here', 'from Zzyzxton');
  expect(turn.reply).toMatch(/^Here are three.*I couldn't find that place/s);
  expect(turn.newOptions).toHaveLength(3);
});

test('an older message that fails does not affect a newer one', async () => {
  const turns = await sendAtOnce('8 km from here', 'make it 90 km', 'shorter');
  expect(summariseRequest(turns[2])).toBe('5.6 km');
});

test('a question waits for the search before it', async () => {
  const [plan, answer] = await sendAtOnce('8 km from here', 'how hilly is it?');
  expect(answer.reply).toContain(`A climbs ${plan.newOptions[0].climbM} m`);
});

test('a quick "undo" takes back the refinement before it', async () => {
  const turns = await sendAtOnce('8 km from here', 'shorter', 'undo');
  expect(summariseRequest(turns[2])).toBe('8 km');
});
