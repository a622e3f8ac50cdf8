import type { LatLonTuple } from '@/types/geo';

/** The ground within `bufferM` of `line`. */
export interface Zone {
  name: string;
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
  // The Lake District and the Yorkshire Dales
  { name: 'Striding Edge', bufferM: 80, line: [[54.5257, -3.0125], [54.5255, -3.0045]] },
  { name: 'Swirral Edge', bufferM: 50, line: [[54.529, -3.0183], [54.5302, -3.0158]] },
  { name: 'Sharp Edge', bufferM: 60, line: [[54.6453, -3.046], [54.6459, -3.0431], [54.6456, -3.0416]] },
  { name: "Hall's Fell Ridge", bufferM: 50, line: [[54.6388, -3.049], [54.6349, -3.0455]] },
  { name: "Jack's Rake and Easy Gully", bufferM: 40, line: [[54.461, -3.1055], [54.4615, -3.1033], [54.4625, -3.1031]] },
  { name: "Lord's Rake and Broad Stand", bufferM: 50, line: [[54.4506, -3.2262], [54.4509, -3.2243], [54.4505, -3.2205]] },
  { name: 'Pinnacle Ridge, St Sunday Crag', bufferM: 70, line: [[54.5162, -2.978], [54.5156, -2.9772]] },
  { name: 'Gordale Scar', bufferM: 30, line: [[54.0723, -2.1312], [54.0726, -2.1316]] },
  // The Highlands and Islands
  { name: 'Aonach Eagach', bufferM: 100, line: [[56.6814, -5.0228], [56.6799, -5.0124], [56.6804, -5.0019], [56.6784, -4.9937]] },
  { name: 'Curved Ridge', bufferM: 70, line: [[56.6471, -4.8957], [56.648, -4.8925]] },
  { name: 'Tower Ridge', bufferM: 70, line: [[56.7984, -5.0064], [56.8025, -5.005]] },
  { name: 'Càrn Mòr Dearg Arête', bufferM: 120, line: [[56.802, -4.9865], [56.7965, -4.989], [56.795, -4.9945]] },
  { name: 'Forcan Ridge', bufferM: 80, line: [[57.1619, -5.4082], [57.1626, -5.401]] },
  { name: 'Am Fasarinen, Liathach', bufferM: 200, line: [[57.5615, -5.4675], [57.5605, -5.479]] },
  { name: 'Corrag Bhuidhe, An Teallach', bufferM: 120, line: [[57.7995, -5.259], [57.7969, -5.2574], [57.795, -5.254]] },
  { name: 'Stac Pollaidh west top', bufferM: 60, line: [[58.0442, -5.2075], [58.0438, -5.2058]] },
  { name: 'Cuillin ridge, south', bufferM: 350, line: [[57.189, -6.1928], [57.1958, -6.211], [57.2067, -6.2237], [57.214, -6.2348], [57.221, -6.2417], [57.2309, -6.2318]] },
  { name: 'Cuillin ridge, north', bufferM: 350, line: [[57.2309, -6.2318], [57.2352, -6.2161], [57.2469, -6.2107], [57.2478, -6.2025], [57.2486, -6.1929], [57.2507, -6.1917]] },
];

/** Tidal crossings that are classed as through roads, which the coastline test takes for embankments. */
// prettier-ignore
export const TIDAL_ZONES: Zone[] = [
  { name: 'Holy Island causeway', bufferM: 120, line: [[55.678, -1.872], [55.6812, -1.855], [55.6815, -1.836]] },
];

/** Waymarked walkers' paths that the terrain test would take for scrambles. */
// prettier-ignore
export const WAYMARKED_PATH_ZONES: Zone[] = [
  { name: 'Rhyd Ddu Path, Yr Wyddfa', bufferM: 60, line: [[53.0628, -4.0824], [53.0648, -4.0806], [53.0668, -4.078], [53.0685, -4.0762]] },
];
