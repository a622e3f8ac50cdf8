import type { LatLonTuple } from '@/types/geo';

export interface ZoneNames {
  /** "Name[ and Name][, locality]". The chat recognises each name in a message. */
  name: string;
  aliases?: string[];
  /** The name also means somewhere that a safe path reaches, so it stays in the request. */
  isReachable?: boolean;
}

/** The ground within `bufferM` of `line`. */
export interface Zone extends ZoneNames {
  bufferM: number;
  line: LatLonTuple[];
}

/** Notorious scrambles. A 50 m terrain grid misses some altogether, and the full extent of others. */
// prettier-ignore
export const SCRAMBLE_ZONES: Zone[] = [
  // Eryri
  { name: 'Crib Goch and Crib y Ddysgl', bufferM: 90, line: [[53.0765, -4.0475], [53.0768, -4.0531], [53.0754, -4.0589], [53.0756, -4.0725]] },
  { name: 'Y Gribin, Yr Wyddfa', bufferM: 60, line: [[53.0665, -4.0666], [53.0695, -4.0632]] },
  { name: 'Tryfan', bufferM: 130, line: [[53.1215, -3.9968], [53.1149, -3.9973], [53.1132, -3.9988]] },
  { name: 'Bristly Ridge', bufferM: 70, line: [[53.1068, -4.0041], [53.1089, -4.0024]] },
  { name: 'Y Gribin, Glyderau', bufferM: 70, line: [[53.1095, -4.017], [53.1058, -4.0172]] },
  { name: "Clogwyn Du'r Arddu", bufferM: 30, line: [[53.0789, -4.0897], [53.0787, -4.0872]] },
  { name: 'Llech Ddu Spur', bufferM: 50, line: [[53.1517, -3.9995], [53.1523, -3.9975], [53.15, -3.998]] },
  { name: 'Daear Ddu, Moel Siabod', bufferM: 30, line: [[53.0723, -3.9265], [53.0723, -3.9295], [53.0728, -3.9312]] },
  { name: 'Mynydd Drws-y-coed', bufferM: 30, line: [[53.045, -4.1656], [53.0464, -4.165]] },
  { name: 'Cyfrwy Arête', bufferM: 50, line: [[52.7033, -3.918], [52.7043, -3.917]] },
  // The Lake District
  { name: 'Striding Edge', aliases: ['High Spying How'], bufferM: 80, line: [[54.5257, -3.0125], [54.5255, -3.0045]] },
  { name: 'Swirral Edge', bufferM: 50, line: [[54.529, -3.0183], [54.5302, -3.0158]] },
  { name: 'Sharp Edge', bufferM: 60, line: [[54.6453, -3.046], [54.6459, -3.0431], [54.6456, -3.0416]] },
  { name: "Hall's Fell Ridge", bufferM: 50, line: [[54.6388, -3.049], [54.6349, -3.0455]] },
  { name: "Jack's Rake and Easy Gully", bufferM: 40, line: [[54.461, -3.1055], [54.4615, -3.1033], [54.4625, -3.1031]] },
  { name: "Lord's Rake and Broad Stand", bufferM: 50, line: [[54.4506, -3.2262], [54.4509, -3.2243], [54.4505, -3.2205]] },
  { name: 'Pinnacle Ridge, St Sunday Crag', bufferM: 70, line: [[54.5162, -2.978], [54.5156, -2.9772]] },
  { name: 'The Bad Step, Crinkle Crags', bufferM: 15, line: [[54.4329, -3.1589], [54.4333, -3.1588]] },
  { name: 'Piers Gill', bufferM: 60, line: [[54.4664, -3.2128], [54.4678, -3.2131]] },
  { name: 'The Napes, Great Gable', bufferM: 40, line: [[54.4791, -3.2235], [54.4783, -3.2205]] },
  { name: 'Pillar Rock', bufferM: 40, line: [[54.4993, -3.2806], [54.4991, -3.2783]] },
  // The Pennines
  { name: 'Crowden Clough', isReachable: true, bufferM: 18, line: [[53.3812, -1.8589], [53.3816, -1.8586]] },
  { name: 'Red Brook, Kinder Scout', bufferM: 20, line: [[53.3898, -1.8836], [53.3894, -1.8823]] },
  { name: 'Birchen Clough', bufferM: 30, line: [[53.5405, -1.9439], [53.539, -1.9423]] },
  { name: 'Gordale Scar', isReachable: true, bufferM: 30, line: [[54.0723, -2.1312], [54.0726, -2.1316]] },
  // Scotland
  { name: 'Elie Chain Walk', bufferM: 25, line: [[56.187, -2.8641], [56.1868, -2.8625]] },
  { name: "Stùc a' Chroin buttress", bufferM: 50, line: [[56.3341, -4.2348], [56.3338, -4.2366]] },
  { name: "A' Chìr, Arran", bufferM: 60, line: [[55.6272, -5.2348], [55.6303, -5.232], [55.6335, -5.233]] },
  { name: "The Witch's Step, Arran", bufferM: 50, line: [[55.6502, -5.2172], [55.6504, -5.2158]] },
  { name: 'Aonach Eagach', bufferM: 100, line: [[56.6814, -5.0228], [56.6799, -5.0124], [56.6804, -5.0019], [56.6784, -4.9937]] },
  { name: 'Curved Ridge', bufferM: 70, line: [[56.6471, -4.8957], [56.648, -4.8925]] },
  { name: 'Tower Ridge', bufferM: 70, line: [[56.7984, -5.0064], [56.8025, -5.005]] },
  { name: 'Ledge Route', bufferM: 80, line: [[56.8035, -5.0105], [56.8048, -5.015]] },
  { name: 'Càrn Mòr Dearg Arête', aliases: ['CMD Arête'], bufferM: 120, line: [[56.802, -4.9865], [56.7965, -4.989], [56.795, -4.9945]] },
  { name: 'Fiacaill Ridge', bufferM: 40, line: [[57.1064, -3.6718], [57.109, -3.6717]] },
  { name: 'Forcan Ridge', bufferM: 80, line: [[57.1619, -5.4082], [57.1626, -5.401]] },
  { name: 'Am Fasarinen, Liathach', bufferM: 200, line: [[57.5615, -5.4675], [57.5605, -5.479]] },
  { name: 'The Horns of Alligin', bufferM: 60, line: [[57.5895, -5.554], [57.5917, -5.5597]] },
  { name: 'The Black Carls, Beinn Eighe', bufferM: 50, line: [[57.5858, -5.3772], [57.5878, -5.3761]] },
  { name: 'Corrag Bhuidhe, An Teallach', bufferM: 120, line: [[57.7995, -5.259], [57.7969, -5.2574], [57.795, -5.254]] },
  { name: 'Stac Pollaidh west top', aliases: ['Stac Pollaidh', 'Stac Polly'], bufferM: 60, line: [[58.0442, -5.2075], [58.0438, -5.2058]] },
  { name: 'Clach Glas', bufferM: 80, line: [[57.2215, -6.0862], [57.2255, -6.0868]] },
  { name: 'The Bad Step, Loch Scavaig', bufferM: 50, line: [[57.194, -6.148], [57.1958, -6.1498]] },
  { name: 'Cuillin ridge, south', aliases: ['Inaccessible Pinnacle'], bufferM: 350, line: [[57.189, -6.1928], [57.1958, -6.211], [57.2067, -6.2237], [57.214, -6.2348], [57.221, -6.2417], [57.2309, -6.2318]] },
  { name: 'Cuillin ridge, north', bufferM: 350, line: [[57.2309, -6.2318], [57.2352, -6.2161], [57.2469, -6.2107], [57.2478, -6.2025], [57.2486, -6.1929], [57.2507, -6.1917]] },
];

/** Tidal crossings that the coastline test misses: through roads, and paths that stay near the shore. */
// prettier-ignore
export const TIDAL_ZONES: Zone[] = [
  { name: 'Holy Island causeway', bufferM: 120, line: [[55.678, -1.872], [55.6812, -1.855], [55.6815, -1.836]] },
  { name: 'The Strood, Mersea Island', bufferM: 60, line: [[51.7985, 0.9183], [51.7963, 0.9206]] },
  { name: 'Spurn washover', bufferM: 80, line: [[53.6035, 0.1465], [53.6075, 0.1462]] },
  { name: 'Bosham wadeway', bufferM: 25, line: [[50.8287, -0.8541], [50.8279, -0.8536]] },
  { name: 'Templer Way foreshore', bufferM: 30, line: [[50.5368, -3.5841], [50.5379, -3.5786], [50.5384, -3.5765]] },
  { name: 'The Gannel', bufferM: 35, line: [[50.4066, -5.0997], [50.4075, -5.0991]] },
  { name: 'Gugh bar', bufferM: 25, line: [[49.8939, -6.3379], [49.8941, -6.3364]] },
  { name: 'Three Cliffs Bay', bufferM: 30, line: [[51.5705, -4.1104], [51.5722, -4.1104]] },
  { name: "St Cwyfan's causeway", bufferM: 35, line: [[53.1858, -4.4912], [53.1862, -4.4908]] },
  { name: 'Duddon marsh', bufferM: 50, line: [[54.208, -3.2455], [54.205, -3.2416]] },
  { name: 'Oronsay, Skye', isReachable: true, bufferM: 60, line: [[57.3385, -6.4597], [57.3395, -6.4587]] },
  { name: 'Holm of Grimbister', bufferM: 40, line: [[59.0013, -3.0878], [59.0019, -3.0858]] },
];

/** Well-known tidal crossings that the coastline test or their tags remove, so they need no zone. */
export const DETECTED_TIDAL_CROSSINGS: ZoneNames[] = [
  { name: 'The Broomway', aliases: ['Broomway'] },
  { name: 'Hilbre Island', aliases: ['Hilbre'] },
  { name: 'Cramond Island' },
  { name: "Worm's Head" },
  { name: 'Sully Island' },
  { name: 'Osea Island' },
  { name: 'Burgh Island' },
  { name: "St Michael's Mount" },
];

/** Usual walking routes that would be removed for their terrain, for a `sac_scale` of T3, or as approaches. */
// prettier-ignore
export const WALKING_ROUTE_ZONES: Zone[] = [
  { name: 'Rhyd Ddu Path, Yr Wyddfa', bufferM: 60, line: [[53.0628, -4.0824], [53.0648, -4.0806], [53.0668, -4.078], [53.0685, -4.0762]] },
  { name: 'Pyg Track', bufferM: 90, line: [[53.0805, -4.0224], [53.078, -4.0345], [53.0784, -4.0383], [53.0724, -4.0536], [53.0735, -4.0627], [53.0725, -4.0743], [53.0727, -4.0796]] },
  { name: "Miners' Track, Yr Wyddfa", bufferM: 70, line: [[53.069, -4.0514], [53.0713, -4.0582], [53.0728, -4.0705]] },
  { name: "Devil's Kitchen", bufferM: 50, line: [[53.1075, -4.0335], [53.109, -4.0341], [53.1101, -4.0328]] },
  { name: 'Cat Bells', bufferM: 100, line: [[54.566, -3.1712], [54.576, -3.1695], [54.581, -3.168]] },
  { name: 'Fleetwith Edge', bufferM: 50, line: [[54.5211, -3.2415], [54.5179, -3.2321], [54.5166, -3.2283]] },
  { name: 'Cofa Pike', bufferM: 50, line: [[54.4985, -2.9928], [54.5028, -2.9906]] },
  { name: 'Gordale Scar, as far as the waterfall', bufferM: 30, line: [[54.0672, -2.1342], [54.0719, -2.1317]] },
  { name: 'Pen-y-ghent', bufferM: 60, line: [[54.1506, -2.2522], [54.1535, -2.251]] },
  { name: 'Ben Lomond', bufferM: 60, line: [[56.1885, -4.6295], [56.1906, -4.6345]] },
];
