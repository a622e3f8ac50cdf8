import { isInScotland } from './isInScotland';

it.each([
  ['Gretna', 54.994, -3.066],
  ['Kirk Yetholm', 55.547, -2.276],
  ['Coldstream', 55.651, -2.252],
  ['the Mull of Galloway', 54.635, -4.857],
  ['the Mull of Kintyre', 55.31, -5.8],
  ['Lerwick', 60.155, -1.145],
])('%s is in Scotland', (_, lat, lon) => {
  expect(isInScotland({ lat, lon })).toBe(true);
});

it.each([
  ['Berwick-upon-Tweed', 55.77, -2.005],
  ['Cornhill-on-Tweed', 55.646, -2.224],
  ['Kielder', 55.235, -2.586],
  ['Bowness-on-Solway', 54.951, -3.214],
  ['Whitehaven', 54.549, -3.587],
  ['Rathlin Island', 55.293, -6.195],
])('%s is not in Scotland', (_, lat, lon) => {
  expect(isInScotland({ lat, lon })).toBe(false);
});
