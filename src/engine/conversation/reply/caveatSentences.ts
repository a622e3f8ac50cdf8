import type { Caveat } from '@/types/changes';

export const CAVEAT_SENTENCES: Record<Caveat, string> = {
  dogs: "I can't check where dogs are welcome or may be off the lead, so follow the signs.",
  livestock: "I can't check for cows, sheep or other livestock.",
  mud: "I can't check for mud or wet ground.",
  stiles: "I can't check for stiles, gates or unmapped steps.",
  pushchairs:
    "I can't check that a pushchair or buggy will get through: there may be stiles, steps or rough ground.",
  wheelchairs: "I can't check wheelchair access: there may be stiles, steps, slopes or rough ground.",
  children: "I can't judge what suits children, so look at the distance and climb.",
  playgrounds: "I can't check for playgrounds.",
  swimming: "I can't check where swimming is safe or allowed.",
  crowds: "I can't check how busy or quiet it will be.",
  transport: "I can't check buses or trains, but I can start from a station.",
  parking: "I can't check parking charges or spaces.",
  weather: "I can't check the weather, shelter or tides.",
  lighting: "I can't check which paths are lit.",
  seating: "I can't check for benches or picnic spots.",
  wildlife: "I can't check for wildlife or flowers.",
  sights: "I can't pick out sights, but name one and I'll go past it.",
  railway_paths: "I can't tell which paths are old railway lines.",
  second_stop: 'I can plan around only one stop, a pub or a café.',
  scrambles: "I leave out the scrambles I know of, but I can't check every rocky or exposed stretch.",
  ferries: 'My routes never use ferries.',
  riding: 'I only plan routes on foot, and they may use paths where riding is not allowed.',
  one_way: 'I only plan walks that return to their start, so this includes the way back.',
  climb_amount: "I can't hold the climb to an exact figure, so check it on each card.",
  safety:
    "I can't promise that a route is safe. Follow local signs, check conditions, and carry a map and compass on high ground.",
  saving: 'Tap “Use this route” on a walk to save it. You can then download its map, share it or follow it.',
  home: "I don't keep your address, so I've used where you are now.",
};
