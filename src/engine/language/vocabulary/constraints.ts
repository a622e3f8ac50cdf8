import type { Change } from '@/types/changes';
import type { Activity, ClimbPreference, RouteShape } from '@/types/route';

import { createFixedTopic, createTopic, definePhrases, type Topic, type VocabularyEntry } from '../meaning';

const RETURN = 'back|return|returning|returns|home';
const SLOPES =
  'hill|hills|climb|climbs|climbing|ascent|ascents|gradient|gradients|slope|slopes|incline|inclines';
const ANY_CLIMB: Change = { type: 'climb', preference: 'any' };
const LESS_CLIMB: Change = { type: 'climb', preference: 'less' };
const MORE_CLIMB: Change = { type: 'climb', preference: 'more' };

function createShapeTopic(shape: RouteShape, opposite: RouteShape): Topic {
  return createTopic([{ type: 'shape', shape }], {
    rejected: [{ type: 'shape', shape: opposite }],
    asked: [{ type: 'question', subject: 'shape' }],
  });
}

function createActivityTopic(activity: Activity): Topic {
  return createTopic([{ type: 'activity', activity }], {
    rejected: [{ type: 'activity', activity: 'walk' }],
  });
}

function createClimbTopic(
  requested: ClimbPreference,
  rejected: ClimbPreference,
  accepted: ClimbPreference,
): Topic {
  return {
    requested: [{ type: 'climb', preference: requested }],
    rejected: [{ type: 'climb', preference: rejected }],
    accepted: [{ type: 'climb', preference: accepted }],
    withdrawn: [ANY_CLIMB],
    asked: [{ type: 'question', subject: 'climb' }],
  };
}

export const CONSTRAINT_VOCABULARY: VocabularyEntry[] = [
  definePhrases(
    { topic: createShapeTopic('circular', 'out_and_back') },
    'circular|circulars|loop|loops|looped|looping|circuit|circle|roundtrip|horseshoe|lap|circ',
    'round trip|walk|route',
    `${RETURN} by|on|via? a? different|another way|route|path`,
    `and come|coming? ${RETURN} by|on|via? a? different|another way|route|path`,
    'different|another way|route|path back|home',
    'ends|end|ending|finishes|finish|finishing|back up|to? where it|i|we starts|start|started|began',
  ),
  definePhrases(
    { topic: createShapeTopic('out_and_back', 'circular'), isReturnLeg: true },
    'and|then then? straight|come|walk|head? back again?',
    'return',
  ),
  definePhrases(
    { topic: createShapeTopic('out_and_back', 'circular') },
    'there|out|their and|n|+|/? back again?',
    'up and back down?',
    `${RETURN} by|on? the? same way|route|path`,
    'the way i|we came',
    'the same way',
    'same way|route|path back|home',
    'retrace|retracing|retraces my|our|your|the? steps?',
    'double|doubling back',
    'backtrack|backtracking',
    'return trip|walk|journey',
  ),
  definePhrases(
    {
      topic: createTopic(
        [
          { type: 'shape', shape: 'out_and_back' },
          { type: 'caveat', caveat: 'one_way' },
        ],
        { rejected: [{ type: 'shape', shape: 'circular' }] },
      ),
    },
    'linear|oneway',
    'one|1 way',
    'point to point',
    'a to b',
    'bus|train|taxi|lift back|home',
  ),

  definePhrases(
    { topic: createActivityTopic('run') },
    'run|runs|running|runner|jog|jogs|jogging|trailrun|runnable',
    'trail|fell run|runs|running',
  ),
  definePhrases(
    {
      topic: createTopic([
        { type: 'activity', activity: 'run' },
        { type: 'size', distanceKm: 5 },
      ]),
    },
    'parkrun',
  ),
  definePhrases(
    { topic: createActivityTopic('hike') },
    'hike|hikes|hiking|trek|trekking|yomp|hillwalk|hillwalking|fellwalk|fellwalking',
    'hill|fell|mountain walk|walking',
  ),
  definePhrases(
    { topic: createTopic([{ type: 'activity', activity: 'walk' }]) },
    'stroll|strolls|amble|wander|ramble|rambling|saunter|potter|mooch|bimble|dander|daunder|pootle|stomp|toddle|tootle|plod|meander',
    'walk|walking it|instead',
    'walk|walking off the|my|our|a? big|sunday|roast|christmas? lunch|dinner|roast',
    'it|that|as|just|to a walk',
    'rather|just|ill|well|im|were|be walk|walking',
  ),
  definePhrases(
    { topic: createTopic([{ type: 'activity', activity: 'walk' }]), isGenericNoun: true },
    'walk|walks|walking|walkies',
  ),
  definePhrases(
    { topic: createTopic([{ type: 'plan' }]), isGenericNoun: true },
    'route|routes|plan|trail|trails|path|paths|track|tracks|outing|somewhere|something|anything|anywhere|ideas|suggestions|suggest|recommend|exercise',
    'stretch my|our|the legs',
    'fresh air',
  ),

  definePhrases(
    { topic: createClimbTopic('less', 'more', 'less') },
    'flat|flattish|flatish|level|easy|easyish|gentle|leisurely|relaxed|relaxing|undemanding|easygoing|lowland|beginner|beginners',
    'low level',
    `gentle|gentler|easy|easier|mild|slight|small|smaller|modest|shallow|gradual|manageable ${SLOPES}`,
    'gently undulating|rolling',
  ),
  definePhrases(
    { topic: createTopic([LESS_CLIMB]) },
    'flatter|easier|gentler|flatten|leveller',
    'stay|keep|staying it? low',
    'in|to|along the valley floor|bottom?',
  ),
  definePhrases(
    { topic: createFixedTopic(LESS_CLIMB) },
    'knee|knees|hip|hips|unfit|arthritis|elderly',
    'not very|that|too? fit',
    'out of shape|breath|condition',
    'without|not|dont overdoing|overdo it',
    'older walkers|people|legs',
    'thats|its|theyre|is|are|look|looks|seem|seems|sounds|still a? bit|tad|little|rather hilly|steep|hard|tough|strenuous',
    'look|looks|seem|seems|sounds very|really|quite|pretty? hilly|steep|hard|tough|strenuous',
    'bit|tad steep',
    'half|halve the|as climb|climbing|ascent|hills|hilly|steep',
    'pregnant|injured|recovering',
  ),
  definePhrases(
    { topic: createClimbTopic('more', 'less', 'any'), isFeature: true, isAvoidable: true },
    'hill|hills|hilly|climb|climbs|climbing|ascent|ascents|uphill|uphills|steep|steepness|incline|inclines|slope|slopes|gradient|gradients|elevation|vert|height|descent|descents',
    'strenuous|tough|hard|difficult|challenging|challenge|demanding|taxing|arduous|tiring|energetic|undulating|lumpy|mountainous|mountain|mountains|fells|workout|slog',
    'up|ups and down|downs',
    'elevation|height gain',
    'high ground',
    'long|short|big climb|climbs|ascent|ascents|descent|descents|hill|hills|drag|drags',
  ),
  definePhrases(
    { isAdjective: true },
    'hilly|steep|strenuous|tough|hard|challenging|undulating|lumpy|paved|quiet|dry|muddy|boggy|rocky|busy',
  ),
  definePhrases(
    { measure: 'climb' },
    'climb|climbing|ascent|elevation|vert|height|gain|uphill',
    'elevation|height gain',
  ),
  definePhrases(
    { topic: createTopic([MORE_CLIMB]) },
    'hillier|steeper|harder|tougher|higher|lumpier',
    'leg|thigh|calf|lung burner|buster',
    'heart|blood pumping|going|racing',
    'twice|double the|as climb|climbing|ascent|hills|hilly|steep',
    'hill reps|repeats|session|training',
  ),
  definePhrases(
    { topic: createFixedTopic(ANY_CLIMB) },
    'any amount of climb|climbing|ascent',
    'any terrain|gradient',
    `flat|level|easy or|/ with? hilly|steep|hard|not|${SLOPES}`,
    `hilly|steep|${SLOPES} or|/ flat|level|not|otherwise`,
    `${SLOPES} or no ${SLOPES}`,
    `with or without ${SLOPES}`,
  ),
];
