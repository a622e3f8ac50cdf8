import type { StoredKind } from '@/engine/places/placeKinds';

/**
 * Places that walkers know better than the sources suggest, or by another name. `names` are separated by "|".
 * The grid references are approximate: one is used as a position only where no source has the place, or for a
 * hill that only GeoNames has.
 */
export const WELL_KNOWN_PLACES: [names: string, kind: StoredKind, gridReference: string][] = [
  ['Birmingham|Brum', 'city', 'SP 067 869'],
  ['Hull|Kingston upon Hull', 'city', 'TA 096 288'],
  ['Blaenau Ffestiniog|Blaenau', 'town', 'SH 701 459'],
  ['Great Malvern|Malvern', 'town', 'SO 776 460'],
  ['Stratford-upon-Avon|Stratford', 'town', 'SP 201 550'],
  ['Betws-y-Coed|Betws', 'village', 'SH 794 564'],
  ['Holy Island|Lindisfarne', 'village', 'NU 126 419'],
  ['Llanfairpwllgwyngyll|Llanfairpwll|Llanfair PG', 'village', 'SH 528 718'],

  ["Arthur's Seat", 'hill', 'NT 275 729'],
  ["Ben A'an", 'hill', 'NN 502 082'],
  ['Blencathra|Saddleback', 'hill', 'NY 323 277'],
  ['Box Hill', 'hill', 'TQ 179 512'],
  ['Cadair Idris|Cader Idris', 'hill', 'SH 711 130'],
  ['Haystacks', 'hill', 'NY 193 131'],
  ['Kinder Scout|Kinder', 'hill', 'SK 085 875'],
  ['Old Man of Coniston|Coniston Old Man', 'hill', 'SD 272 978'],
  ['Sugar Loaf|Y Fâl', 'hill', 'SO 272 187'],
  ['The Skirrid|Skirrid Fawr|Ysgyryd Fawr', 'hill', 'SO 331 182'],
  ['Whernside', 'hill', 'SD 7385 8142'],
  ['Yr Wyddfa|Snowdon|Wyddfa', 'hill', 'SH 609 543'],

  ['Aber Falls|Rhaeadr Fawr', 'landmark', 'SH 668 701'],
  ['Aysgarth Falls', 'landmark', 'SE 011 886'],
  ['Durdle Door', 'landmark', 'SY 806 803'],
  ['Froggatt Edge', 'landmark', 'SK 250 763'],
  ['Gordale Scar', 'landmark', 'SD 915 639'],
  ['Hardraw Force', 'landmark', 'SD 869 916'],
  ['Hole of Horcum', 'landmark', 'SE 846 936'],
  ["Janet's Foss", 'landmark', 'SD 911 633'],
  ["Lud's Church", 'landmark', 'SJ 987 656'],
  ['Malham Cove', 'landmark', 'SD 897 640'],
  ['Ogwen Cottage', 'landmark', 'SH 650 603'],
  ['Padley Gorge', 'landmark', 'SK 253 795'],
  ['Seven Sisters', 'landmark', 'TV 537 968'],
  ['Stanage Edge|Stanage', 'landmark', 'SK 244 837'],
  ['Storey Arms', 'landmark', 'SN 982 203'],
  ['Swallow Falls|Rhaeadr Ewynnol', 'landmark', 'SH 765 577'],
  ['Sycamore Gap', 'landmark', 'NY 761 677'],
  ["Thor's Cave", 'landmark', 'SK 098 549'],
  ['Top Withens|Top Withins', 'landmark', 'SD 981 354'],
  ['Uffington White Horse', 'landmark', 'SU 301 866'],
  ['White Cliffs of Dover', 'landmark', 'TR 336 422'],
  ['Winnats Pass', 'landmark', 'SK 135 826'],

  ['Ashridge Estate|Ashridge', 'park', 'SP 970 130'],
  ['Clumber Park', 'park', 'SK 625 746'],
  ['Hyde Park', 'park', 'TQ 270 803'],
  ['Richmond Park', 'park', 'TQ 200 730'],
  ['Carsington Water', 'water', 'SK 243 516'],
  ['Loch an Eilein', 'water', 'NH 898 077'],
  ['Old Dungeon Ghyll', 'pub', 'NY 286 061'],
];
