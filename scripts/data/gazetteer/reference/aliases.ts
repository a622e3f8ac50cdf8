/** Everyday names that the sources lack. The position picks the place from among its namesakes. */
export const ALIASES: [name: string, lat: number, lon: number, aliases: string[]][] = [
  ['Yr Wyddfa', 53.07, -4.08, ['Snowdon', 'Wyddfa']],
  ['Cadair Idris', 52.7, -3.91, ['Cader Idris']],
  ['Old Man of Coniston', 54.37, -3.12, ['Coniston Old Man']],
  ['Blencathra', 54.64, -3.05, ['Saddleback']],
  ['Kinder Scout', 53.38, -1.87, ['Kinder']],
  ['Kingston upon Hull', 53.74, -0.34, ['Hull']],
  ['Birmingham', 52.48, -1.9, ['Brum']],
  ['Milton Keynes', 52.04, -0.76, ['MK']],
  ['Great Malvern', 52.11, -2.33, ['Malvern']],
  ['Royal Leamington Spa', 52.29, -1.54, ['Leamington Spa', 'Leamington']],
  ['Derry', 55, -7.32, ['Londonderry']],
  ['Holy Island', 55.67, -1.8, ['Lindisfarne']],
  ['Llanfairpwllgwyngyll', 53.22, -4.2, ['Llanfair PG', 'Llanfairpwll']],
  ['Betws-y-Coed', 53.09, -3.8, ['Betws']],
  ['Blaenau Ffestiniog', 52.99, -3.94, ['Blaenau']],
];
