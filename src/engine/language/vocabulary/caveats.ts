import type { Caveat, Change } from '@/types/changes';

import { createFixedTopic, createTopic, definePhrases, type VocabularyEntry } from '../meaning';
import { createPreferenceChange } from './preferences';

function defineCaveat(caveat: Caveat, ...patterns: string[]): VocabularyEntry {
  return definePhrases({ topic: createFixedTopic({ type: 'caveat', caveat }) }, ...patterns);
}

/** The reply names the caveat whether the user seeks or rejects the topic, but not if they tolerate it. */
function defineHazardCaveat(caveat: Caveat, ...patterns: string[]): VocabularyEntry {
  const changes: Change[] = [{ type: 'caveat', caveat }];
  const tolerated: Change[] = [{ type: 'small_talk', kind: 'acknowledgement' }];
  const topic = createTopic(changes, { rejected: changes, accepted: tolerated, withdrawn: tolerated });
  return definePhrases({ topic, isAvoidable: true }, ...patterns);
}

function defineWheeledCaveat(caveat: Caveat, ...patterns: string[]): VocabularyEntry {
  const note: Change = { type: 'caveat', caveat };
  const topic = createTopic([note, createPreferenceChange('no_steps'), createPreferenceChange('paved')], {
    asked: [note],
    rejected: [note],
  });
  return definePhrases({ topic }, ...patterns);
}

export const CAVEAT_VOCABULARY: VocabularyEntry[] = [
  defineCaveat(
    'dogs',
    'dog|dogs|doggy|doggo|puppy|puppies|pup|pups|pooch|hound|mutt|spaniel|labrador|lab|collie|terrier|whippet|greyhound|cockapoo|retriever',
    'off|on the|a? lead|leash|leads',
  ),
  defineHazardCaveat(
    'livestock',
    'cow|cows|cattle|livestock|bull|bulls|bullocks|heifers|calves|sheep|lambs|horses|animals|farmyards|farms',
    'field|fields full? of|with cows|cattle|sheep|livestock|bulls|horses',
    'cow|cattle|sheep field|fields',
  ),
  defineHazardCaveat(
    'mud',
    'mud|muddy|muddier|bog|bogs|boggy|marshy|puddles|waterlogged|flooded|flooding|floods|slippery|slippy|soggy|squelchy|claggy|dry|drier|wet|wellies|trainers',
    'muddy|wet|boggy fields',
  ),
  defineHazardCaveat('stiles', 'stile|stiles|styles|gates', 'kissing gate|gates'),
  defineWheeledCaveat('pushchairs', 'pushchair|pushchairs|buggy|buggies|pram|prams|stroller', 'push chair'),
  defineWheeledCaveat(
    'wheelchairs',
    'wheelchair|wheelchairs|accessible|accessibility|disabled|mobility|rollator|crutches|tramper',
    'wheel chair',
    'mobility scooter',
    'walking frame',
  ),
  defineCaveat(
    'children',
    'child|children|kid|kids|kiddies|toddler|toddlers|baby|family|families|grandkids|grandchildren|bairns',
    'little ones|legs',
    'year|yr old|olds',
  ),
  defineCaveat('playgrounds', 'playground|playgrounds|playpark|swings', 'play area|park|ground'),
  defineCaveat('swimming', 'swim|swims|swimming|paddle|paddling|dip|bathe|splash'),
  defineHazardCaveat(
    'crowds',
    'quiet|quieter|peaceful|tranquil|secluded|remote|busy|crowd|crowds|crowded|touristy|tourists|solitude',
    'off the beaten track|path',
  ),
  defineCaveat('transport', 'bus|buses|train|trains|tram|tube', 'public transport', 'bus stop|route'),
  defineCaveat('parking', 'free|cheap parking', 'parking charges|fees|fee', 'pay and display'),
  defineHazardCaveat(
    'weather',
    'weather|forecast|rain|rains|raining|rainy|wind|windy|sheltered|shelter|snow|snowy|icy|fog|foggy|gale|storm|cloud|clouds|cloudy|mist',
  ),
  defineHazardCaveat('tides', 'tide|tides|tidal', 'high|low tide'),
  defineHazardCaveat('vegetation', 'overgrown|nettles|brambles|bracken|ticks', 'long grass'),
  defineHazardCaveat('golf_courses', 'golf course|courses?'),
  defineHazardCaveat('fords', 'fords', 'river|stream|water crossing|crossings', 'stepping stones'),
  defineCaveat('signposts', 'waymarked|signposted|signposts|signs'),
  defineCaveat('shops', 'shop|shops|chippy|takeaway|supermarket', 'chip|farm shop', 'fish and chips'),
  defineCaveat(
    'climb_order',
    'downhill',
    'climb|climbing|hill|hills|uphill over|done|out? with? early|first|last',
    'climb|climbing|hills out of the way',
  ),
  defineCaveat('sightlines', 'watch|see|catch the sunset|sunrise'),
  defineCaveat('laps', 'laps', 'figure of? eight|8'),
  defineCaveat('multi_day', 'overnight|backpacking|multiday', 'multi day', 'wild camp|camping'),
  defineCaveat(
    'named_trails',
    'pennine|cotswold|dales|cleveland|cumbria|ulster|speyside|limestone|wolds|peddars way',
    'west highland way',
    'south|north downs way',
    'thames path',
    'offas dyke path?',
    'coast to coast',
    'national trail|trails',
  ),
  defineCaveat(
    'lighting',
    'lit|unlit|lighting|streetlights|floodlit|torch|torches|headtorch',
    'street lights|lighting',
    'at night',
    'after dark',
    'in the dark',
  ),
  defineCaveat('seating', 'bench|benches|seats|seating|picnic', 'to sit down?'),
  defineCaveat(
    'wildlife',
    'wildlife|birds|birdwatching|birding|deer|seals|otters|squirrels|ducks|bluebells|snowdrops|daffodils|flowers|wildflowers|heather|blackberries|butterflies',
    'autumn colour|colours|leaves',
  ),
  defineCaveat(
    'sights',
    'sights|sightseeing|landmarks|history|historic|historical|heritage|ruins|ruin|castle|castles|church|churches|abbey|monument|caves|interesting',
    'things|something|stuff|lots|plenty to see',
    'points|places of interest',
    'stone circle|circles',
  ),
  defineCaveat(
    'railway_paths',
    'railway|rail line|path|trail?',
    'old|disused|former railway|rail|train line|lines|path|track?',
  ),
  defineHazardCaveat(
    'scrambles',
    'scramble|scrambles|scrambling|scrambly|exposed|exposure|vertigo|heights|scree|rocky|technical|scary',
    'sheer|steep|big drops|drop',
    'cliff edges|edge',
    'rock climbing',
  ),
  defineHazardCaveat('ferries', 'ferry|ferries|boat|boats'),
  defineCaveat(
    'riding',
    'bike|bikes|biking|bicycle|cycle|cycling|cyclists|mtb|ride|riding|horseback',
    'mountain|balance bike|biking',
    'my|our horse|pony',
  ),
];
