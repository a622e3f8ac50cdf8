import { definePhrases, type VocabularyEntry } from '../meaning';

/** Everyday words that carry no meaning for the planner. Any other word is tried as a place name, then reported as unknown. */
const FILLER_WORDS = `
  i im id ive ill me myself mine we were wed weve well us ours you youre youve your u ur he hes she shes her him his
  they theyre them their it its itself thats theres there what whats which who whos where wheres when why whether
  whatever wherever whichever someone everyone anyone everything everywhere each every both either other else such
  am is are was be been being do does did doing done has had having can could will would shall should may might must
  able want wants wanted wanna wanting need needs needed fancy fancied fancying liked likes love loves loved enjoy
  enjoys wish hoping hopefully keen look looks looking find finding give gimme show get gets getting make makes making
  made take takes taking took go goes going gone went gonna come comes coming keep keeps keeping put bring bringing
  let lets use uses using used know think thinking thought feel feels feeling reckon guess suppose wondering wonder
  tell said asked ask seem seems sounds create generate build draw map design planning planned sort set pick choose
  change switch swap move turn stick sticking stay staying head heading heads carry carrying pushing meet meeting join
  fit fits suit suits suitable suited doable manageable manage possible possibly lasting lasts last involve involves
  involving featuring cover covering spend kill fill burn tire wear clear arrive arriving reach leave work works
  trying training surprise overran overrun finished started walked hang wait hold happen changed mind prefer preferred
  as if so than also again still even ever yet already always usually often sometimes once now today tonight
  tomorrow yesterday soon later late early after before while whilst during morning afternoon evening night lunchtime
  teatime lunch dinner breakfast day days week weekend weekends month year monday tuesday wednesday thursday friday
  saturday sunday spring summer autumn winter christmas easter birthday holiday holidays time times moment hours
  very really quite fairly pretty rather reasonably relatively mostly mainly largely nearly almost exactly precisely
  totally completely absolutely definitely certainly probably actually basically honestly seriously simply especially
  particularly overly terribly properly generally overall altogether anyway anymore otherwise circa all many most
  plenty kind kinda sorta type thing things stuff bits part parts section sections stretch stretches piece rest
  amount number ones same similar right next new old own whole full real proper nice nicer best better decent
  pleasant fun little small wee large huge massive major serious simple normal usual regular standard reasonable
  sensible slow steady brisk fast light lazy cheeky classic popular famous favourite special amazing gorgeous cosy
  friendly happy sorry tired knackered hungry thirsty bored dodgy sore bad older young sunny warm hot cold fresh open
  close closer nearer nearest closest high top side middle front wild natural public
  into onto upon down out off back beside between among behind ahead under underfoot together alone solo
  please pls plz pse kindly oh ah um erm er hmm hm ooh oops lol haha eh x xx mate pal etc eg ie w
  area place places spot point location region village villages hotel cottage campsite hostel house home office car
  van tent trip journey tour adventure session length pace speed direction terrain ground land surface surfaces
  landscape field valley option options version idea suggestion choice app phone photos air legs boots sun
  people person friend friends mates group party club wife husband partner girlfriend boyfriend mum dad mother father
  parents son daughter sister brother gran granny grandma grandad nan adults walker walkers hikers guests visitors
  postcode grid ref reference os coordinates coords lat lon address called named nah nope btw tbh asap pref fav ta
  heres thatll wrong correct mistake fan fans chance chances reason matter problem worry worries bother bothered care case fact course side sides line
  starter few couple half lots less enough ago until till unless per within around against apart aside except
  seen saw heard told says saying read book booked booking buy pay wake woke sleep sit stand rest resting relax
  drive driven drove driving arrived left moved moving travelling visiting living working waiting watching playing
  play talk chat catch hit pop nip drag dragging treat tackle attempt complete achieve offer provide arrange
  organise prepare produce plot calculate check update adjust tweak edit alter modify amend redo replan refine
  keeps gives shows finds leads feeling felt found given gave got gotten taken brought kept lets wed youd youll
  itd itll thered theyll whatre wasnt werent hasnt havent hadnt didnt couldnt aint innit dunno gotta lemme summat
  owt aye wee canny dead bloody blooming jolly awfully fairly truly hardly barely slowly quickly easily gently
  straight direct directly currently recently lately finally eventually first last final further forward onwards
  important necessary essential required preferable welcome bonus appreciated available free sure certain
  lovely enjoyable exciting varied variety mix mixture mixed rough basic plain ordinary typical general main
  beat tiny modest fair solid strong weak heavy active healthy injured pregnant retired aged
  bank january february april june july august september october november december noon midday
  coat bag rucksack pack packed sandwiches flask camera shoes poles kit gear lad lads girls boys guys folks
  realised tmrw tomoz tomorow date junction shorts whatsoever poss killing watch suns blowing sky skies daft gie fussed
  ourselves yourself colleagues neighbour neighbours uncle aunt grandparents laws missus hubby somebody nobody
`;

export const FILLER_VOCABULARY: VocabularyEntry[] = [
  definePhrases(
    {},
    FILLER_WORDS.trim().split(/\s+/).join('|'),
    // Idioms whose single words would otherwise be read as constraints or places.
    'i|we|id|wed hope',
    'hope to do|walk|go|get|be|find|see|have|manage|cover',
    'hope you|thats|its|that|so',
    'in km|kilometres|miles',
    'parking|parkings is? much? easier|better|cheaper|harder',
    'easier|better|cheaper to? parking|park',
    'after|before|post|pre my|our|a|the? lunch|dinner|tea|breakfast|work|school|all|meal',

    'in time for lunch|dinner|tea',
    'back|home for lunch|dinner|tea',
    'other half',
    'in the lakes|peaks',
    'no i|id|im|we|make|lets|sorry|wait|actually',
    'dont|doesnt really? know|drive',
    'not too|really? sure',
    'cant wait',
    'never been',
    'no idea|car|worries',
    'long|short|shorter|longer|quick drive|journey|weekend|week|legs|notice|question',
    'as|so long as',
    'so far so good',
    'ok|okay|fine|great|perfect|ideal for',
    'second thoughts|thought',
    'first thing|time',
    'to be honest',
    'on foot',
    'as well',
    'b and b',
    'too far away',
    'as much|far as possible|poss',
    'back to|at the car|start',
    'that|which|it runs',
  ),
];
