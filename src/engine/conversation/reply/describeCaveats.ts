import type { AdviceCaveat, Caveat, UncheckedCaveat } from '@/types/changes';

import { joinList } from './sentences';

/** Each completes "I can't check for…", so that several share one sentence. */
const UNCHECKED_NOUNS: Record<UncheckedCaveat, string[]> = {
  dogs: ['dog restrictions'],
  livestock: ['cows', 'sheep', 'other livestock'],
  mud: ['mud'],
  stiles: ['stiles', 'gates'],
  vegetation: ['overgrown paths'],
  playgrounds: ['playgrounds'],
  swimming: ['places to swim'],
  crowds: ['crowds'],
  transport: ['buses', 'trains'],
  parking: ['parking charges'],
  weather: ['bad weather', 'shelter'],
  tides: ['tides'],
  lighting: ['lighting'],
  seating: ['benches', 'picnic spots'],
  wildlife: ['wildlife', 'flowers'],
  railway_paths: ['old railway lines'],
  golf_courses: ['golf courses'],
  signposts: ['signposts'],
  venue_details: ['opening times', 'menus', 'gardens'],
  shops: ['shops', 'takeaways'],
  climb_order: ['early or late climbs'],
  sightlines: ['a particular view'],
};

const ADVICE_SENTENCES: Record<AdviceCaveat, string> = {
  safety:
    "I can't promise that a route is safe. Follow local signs, check conditions, and carry a map and compass on high ground.",
  saving: 'Tap “Use this route” on a walk to save it. You can then download its map, share it or follow it.',
  lost: "If you're in danger, call 999 and ask for the police, then mountain rescue. To see where you are, open your walk in Routes and start navigation.",
  signal: 'Signal can be patchy, so download the map first. On high ground, carry a paper map and compass.',
  units: 'You can switch between km and miles in Settings.',
  pace: 'Times use your pace in Settings.',
};

const SENTENCES: Record<Exclude<Caveat, UncheckedCaveat>, string> = {
  ...ADVICE_SENTENCES,
  pushchairs: "I can't check that a pushchair or buggy will get through.",
  wheelchairs: "I can't check wheelchair access: there may be stiles, steps or rough ground.",
  children: "I can't judge what suits children.",
  sights: "I can't pick out sights, but name one and I'll go past it.",
  water_kind: "I can't tell one kind of water from another, but you can name it.",
  named_trails: "I can't keep to a named trail.",
  second_stop: 'I can plan around only one pub or café.',
  scrambles: "I leave out the scrambles I know of, but I can't check every rocky or exposed stretch.",
  fords: "A walk's card says if it crosses a mapped ford.",
  ferries: 'My routes never use ferries.',
  riding: 'I only plan routes on foot, so riding may not be allowed.',
  one_way: "I don't plan one-way walks, so this includes the way back.",
  laps: "I don't plan laps or figures of eight.",
  multi_day: 'I plan one day at a time.',
  climb_amount: "I can't hold the climb to an exact figure, so check each card.",
  home: "I don't keep your address, so I've used where you are now.",
};

function isUnchecked(caveat: Caveat): caveat is UncheckedCaveat {
  return caveat in UNCHECKED_NOUNS;
}

export function isAdvice(caveat: Caveat): boolean {
  return caveat in ADVICE_SENTENCES;
}

export function describeCaveats(caveats: Caveat[]): string[] {
  const sentences = caveats.flatMap((caveat) => (isUnchecked(caveat) ? [] : SENTENCES[caveat]));
  const nouns = [...new Set(caveats.filter(isUnchecked).flatMap((caveat) => UNCHECKED_NOUNS[caveat]))];
  return nouns.length > 0 ? [...sentences, `I can't check for ${joinList(nouns, 'or')}.`] : sentences;
}
