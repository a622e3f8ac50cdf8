import type { Change, QuestionSubject } from '@/types/changes';
import type { RoutePreference } from '@/types/route';

import { createTopic, definePhrases, type Meaning, type VocabularyEntry } from '../meaning';

/** Without "the", these are Manchester's postcode districts. */
const MOTORWAYS = Array.from({ length: 90 }, (_, index) => `m${index + 1}`).join('|');
const PATHS = 'path|paths|footpath|footpaths|trail|trails|track|tracks';

export function createPreferenceChange(preference: RoutePreference, isEnabled = true): Change {
  return { type: 'preference', preference, isEnabled };
}

/** A feature that the preference seeks: "woods" enables it and "no woods" disables it. */
function createSoughtMeaning(
  preference: RoutePreference,
  subject: QuestionSubject,
  ...caveats: Change[]
): Meaning {
  const topic = createTopic([createPreferenceChange(preference), ...caveats], {
    rejected: [createPreferenceChange(preference, false)],
    accepted: [{ type: 'small_talk', kind: 'acknowledgement' }],
    asked: [{ type: 'question', subject }],
  });
  return { topic, isFeature: true };
}

/** A feature that the preference avoids: "no roads" enables it and "roads are fine" disables it. */
function createAvoidedMeaning(preference: RoutePreference, question: Change): Meaning {
  const disabled = [createPreferenceChange(preference, false)];
  const topic = createTopic(disabled, {
    rejected: [createPreferenceChange(preference)],
    withdrawn: disabled,
    asked: [question],
  });
  return { topic, isFeature: true, isAvoidable: true };
}

const SURFACE_QUESTION: Change = { type: 'question', subject: 'surface' };

export const PREFERENCE_VOCABULARY: VocabularyEntry[] = [
  definePhrases(
    createSoughtMeaning('water', 'water', { type: 'caveat', caveat: 'water_kind' }),
    'lake|lakes|lakeside|loch|lochs|lochside|lough|llyn|tarn|tarns|reservoir|reservoirs|waterfall|waterfalls',
    'canal|canals|canalside|towpath|towpaths',
    'tow path',
  ),
  definePhrases(
    createSoughtMeaning('water', 'water'),
    'water|waterside|waterfront|waterway|waterways|river|rivers|riverside|riverbank|stream|streams|brook|beck|burn|estuary|pond|ponds',
  ),
  definePhrases(
    createSoughtMeaning('coast', 'coast'),
    'coast|coastal|coastline|sea|seaside|seafront|beach|beaches|shore|shoreline|clifftop|clifftops|cliffs|promenade|prom|harbour|dunes',
    'cliff top|tops|path',
    'coast|coastal path',
    'sea view|views|air|front',
  ),
  definePhrases(
    createSoughtMeaning('woods', 'woods'),
    'wood|woods|woodland|woodlands|wooded|woody|forest|forests|forestry|trees|shade|shady|shaded|leafy',
  ),
  definePhrases(
    createSoughtMeaning('green', 'green'),
    'green|greener|greenery|park|parks|parkland|countryside|country|rural|nature|meadow|meadows|fields|moor|moors|moorland|heath|heathland|common|grass|grassy',
    'green|open space|spaces',
    'nature reserve',
    'country park',
  ),
  definePhrases(
    createAvoidedMeaning('green', { type: 'question', subject: 'green' }),
    'urban|houses|housing|estates|suburbs',
    'built up',
  ),
  definePhrases(
    { topic: createTopic([], { rejected: [createPreferenceChange('green')] }), isFeature: true },
    'town|towns|city|centre|center',
    'town|city centre|center',
  ),
  definePhrases(
    createSoughtMeaning('views', 'views'),
    'view|views|viewpoint|viewpoints|vista|vistas|panorama|panoramic|lookout|scenic|scenery|picturesque|prettier|beautiful|stunning|spectacular|photogenic',
    'summit|summits|peak|peaks|hilltop|ridge|ridges|munro|wainwright',
    'view|trig|vantage point|points',
    'hill top',
  ),
  definePhrases(
    {
      ...createSoughtMeaning('views', 'views'),
      endsName: true,
      cue: { role: 'via', strength: 'likely', relation: 'view' },
    },
    'view|views|look|looking out|down|back? over|across|onto',
    'view|views|sight out|down|back? of|to|towards',
    'overlooking',
  ),
  definePhrases(
    createAvoidedMeaning('fewer_roads', SURFACE_QUESTION),
    'road|roads|traffic|cars|streets|lanes|motorway',
    'main|busy|big|major|fast road|roads',
    'road|street walking|sections|crossings',
    'dual carriageway',
    `the ${MOTORWAYS}`,
  ),
  definePhrases(
    createSoughtMeaning('fewer_roads', 'surface'),
    'offroad|unpaved|footpath|footpaths',
    'off road|roads',
    'cross country',
    'soft ground|underfoot|surface|surfaces',
    'quiet|country|back lanes|roads',
    `more|mostly|mainly|only|all|on|prefer|dirt ${PATHS}`,
    `stick|sticking|keep|keeping to the? ${PATHS}`,
    `${PATHS} only`,
  ),
  definePhrases(
    createSoughtMeaning('rights_of_way', 'access'),
    'bridleway|bridleways|bridlepath|byway|byways|prow|prows|official|legal',
    'right|rights of way',
    `public|marked|signed|proper ${PATHS}`,
  ),
  definePhrases(
    createAvoidedMeaning('rights_of_way', { type: 'question', subject: 'access' }),
    'trespass|trespassing',
    'private land|property|roads|tracks?',
  ),
  definePhrases(
    {
      topic: createTopic([createPreferenceChange('paved')], {
        rejected: [createPreferenceChange('paved', false), createPreferenceChange('fewer_roads')],
        accepted: [createPreferenceChange('fewer_roads', false)],
        withdrawn: [createPreferenceChange('paved', false)],
        asked: [SURFACE_QUESTION],
      }),
      isFeature: true,
      isAvoidable: true,
    },
    'paved|pavement|pavements|tarmac|tarmacked|asphalt|concrete|surfaced',
    `hard|firm|smooth|solid|sealed ${PATHS}|surface|surfaces|ground|underfoot`,
    'good|even surface|surfaces|underfoot',
    'all weather',
  ),
  definePhrases(
    createAvoidedMeaning('no_steps', { type: 'caveat', caveat: 'stiles' }),
    'step|steps|stairs|staircases',
    'steep steps',
  ),
  definePhrases(
    createSoughtMeaning('toilets', 'toilets'),
    'toilet|toilets|loo|loos|wc|lavatory|lavatories|facilities|conveniences|bathroom|restroom',
    'public toilet|toilets|loos',
  ),
];
