import { createTrackerDriver } from '../../../test/support/createTrackerDriver';

const LOOP = '0,0 0,1000 1000,1000 1000,0 0,0';

function startWalk() {
  const driver = createTrackerDriver(LOOP);
  driver.walkThrough('0,0 0,500');
  return driver;
}

function leaveRoute() {
  const driver = startWalk();
  driver.sendFixes('70,500 70,500 70,500');
  return driver;
}

test('two fixes 70 m off the route raise no alert', () => {
  const driver = startWalk();
  driver.sendFixes('70,500 70,500');
  expect(driver.alertCount).toBe(0);
});

test('the third fix 70 m off the route raises the alert, even after a jump', () => {
  expect(leaveRoute().alertCount).toBe(1);
});

test('the alert points to the nearest point of the route', () => {
  expect(leaveRoute().guidance.target).toMatchObject({
    kind: 'rejoin',
    distanceM: expect.closeTo(70, 0),
    bearingDeg: expect.closeTo(270, 0),
  });
});

test('one fix 20 m from the route clears the alert', () => {
  const driver = leaveRoute();
  driver.sendFixes('20,500');
  expect(driver.guidance.target).toBeNull();
});

test('the alert stays between 25 and 50 m from the route', () => {
  const driver = leaveRoute();
  driver.walkThrough('70,500 26,500');
  expect(driver.guidance.target?.kind).toBe('rejoin');
});

test('a fix within 50 m restarts the count', () => {
  const driver = startWalk();
  driver.sendFixes('51,500 51,500 49,500 51,500 51,500');
  expect(driver.alertCount).toBe(0);
});

test('fixes with an accuracy of exactly 30 m count', () => {
  const driver = startWalk();
  driver.sendFixes('51,500 51,500 51,500', 30);
  expect(driver.alertCount).toBe(1);
});

test('fixes with an accuracy between 30 and 50 m move the position but do not count', () => {
  const driver = startWalk();
  driver.sendFixes('70,500 70,500 70,500', 40);
  expect(driver.tracker.filter.lastFix?.accuracyM).toBe(40);
  expect(driver.alertCount).toBe(0);
});

test('a weak fix that is also off the route does not restart the count', () => {
  const driver = startWalk();
  driver.sendFixes('70,500 70,500');
  driver.sendFixes('70,500', 40);
  driver.sendFixes('70,500');
  expect(driver.alertCount).toBe(1);
});

test.each([51, null])('a fix with accuracy %s is ignored', (accuracyM) => {
  const driver = leaveRoute();
  const expectedTracker = driver.tracker;
  driver.sendFixes('0,500', accuracyM);
  expect(driver.tracker).toBe(expectedTracker);
});

test.each([
  [59, 1],
  [60, 2],
])('%i s after the alert, there have been %i alerts', (elapsedSeconds, expectedCount) => {
  const driver = leaveRoute();
  driver.skipSeconds(elapsedSeconds - 1);
  driver.sendFixes('70,500');
  expect(driver.alertCount).toBe(expectedCount);
});

test('leaving the route again raises a new alert', () => {
  const driver = leaveRoute();
  driver.sendFixes('20,500 70,500 70,500 70,500');
  expect(driver.alertCount).toBe(2);
});

test('there is no alert while paused', () => {
  const driver = startWalk();
  driver.isPaused = true;
  driver.walkThrough('0,500 200,500');
  expect(driver.alertCount).toBe(0);
});

test('before the route is reached, guidance points to the start instead of alerting', () => {
  const driver = createTrackerDriver(LOOP);
  driver.walkThrough('0,-400 0,-300');
  expect(driver.alertCount).toBe(0);
  expect(driver.guidance.target).toMatchObject({
    kind: 'start',
    distanceM: expect.closeTo(300, 0),
    bearingDeg: 0,
  });
});

test('there is no alert on the way from the finish to the car', () => {
  const driver = createTrackerDriver(LOOP);
  driver.walkThrough(`${LOOP} -200,-200`);
  expect(driver.alertCount).toBe(0);
});
