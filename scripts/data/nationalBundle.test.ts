import { getDistanceM, toLatLon } from '@/engine/geo/measure';
import { createProjection } from '@/engine/geo/projection';
import { createPathSource } from '@/engine/graph/createPathSource';
import type { LatLonTuple } from '@/types/geo';

import { describeWithUkData, openUkBundle } from '../../test/support/bundles';
import { findPath, getReturnClimbM, listEdges } from '../../test/support/paths/graphQueries';

type Journey = [name: string, from: LatLonTuple, to: LatLonTuple];

function loadGraph(center: LatLonTuple, radiusKm: number) {
  return createPathSource(openUkBundle()).fetchWays(toLatLon(center), radiusKm);
}

/** Measures the easiest path, counting a metre of ascent or descent as 20 m of distance. */
async function measureJourney(from: LatLonTuple, to: LatLonTuple) {
  const directKm = getDistanceM(toLatLon(from), toLatLon(to)) / 1000;
  const graph = await loadGraph([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2], directKm / 2 + 1.5);
  const { toX, toY } = createProjection(graph.origin);
  const getCost = (edge: number) => graph.edgeLengthM[edge] + 20 * getReturnClimbM(graph, [edge]);
  const edges = findPath(graph, [toX(from[1]), toY(from[0])], [toX(to[1]), toY(to[0])], {
    maxOffsetM: 150,
    getCost,
  });
  if (!edges) return null;
  const distanceKm = edges.reduce((sum, edge) => sum + graph.edgeLengthM[edge], 0) / 1000;
  return {
    detourRatio: distanceKm / directKm,
    climbPerKmM: getReturnClimbM(graph, edges) / (2 * distanceKm),
  };
}

describeWithUkData('the national bundle', () => {
  it.each<[string, LatLonTuple, number]>([
    ['Crib Goch', [53.0763, -4.0546], 150],
    ['Striding Edge', [54.5255, -3.0074], 150],
    ['Swirral Edge', [54.5296, -3.0171], 40],
    ['Sharp Edge', [54.6459, -3.0431], 50],
    ["Jack's Rake", [54.4609, -3.1052], 35],
    ['Tryfan', [53.1149, -3.9973], 120],
    ['Bristly Ridge', [53.1077, -4.0033], 60],
    ['Aonach Eagach', [56.6807, -5.0044], 400],
    ['the Cuillin ridge', [57.214, -6.2348], 300],
    ['Liathach', [57.5642, -5.4637], 200],
    ['the ridge of Y Lliwedd, which only the terrain rules out', [53.0604, -4.0586], 50],
    ['the Bad Step on Crinkle Crags', [54.4331, -3.1588], 15],
    ['Piers Gill', [54.4672, -3.2128], 80],
    ['Pillar Rock', [54.4995, -3.2805], 80],
    ['Daear Ddu', [53.0723, -3.9295], 50],
    ['Mynydd Drws-y-coed', [53.046, -4.1652], 60],
    ['the south ridge of Pen yr Ole Wen', [53.1313, -4.0161], 150],
    ['Birchen Clough', [53.54, -1.9434], 40],
    ["the Devil's Ridge", [56.7524, -5.0049], 80],
    ['the Horns of Alligin', [57.5911, -5.558], 200],
    ['the Black Carls', [57.587, -5.3764], 100],
    ['the Bad Step on Skye', [57.1947, -6.1486], 100],
    ["the Witch's Step", [55.6502, -5.2167], 150],
    ["the ridge from Ben More to A' Chioch", [56.4266, -6.0065], 150],
    ['the north ridge of Askival', [56.9765, -6.2911], 150],
    ['the Holy Island causeway', [55.6785, -1.868], 300],
    ['the sands off West Kirby', [53.374, -3.212], 500],
    ['the Cramond causeway', [55.983, -3.2975], 100],
    ["the Worm's Head causeway", [51.562, -4.312], 200],
    ['the Osea causeway', [51.728, 0.753], 200],
    ['the Gannel', [50.407, -5.0994], 40],
    ['the neck of Oronsay, Skye', [57.339, -6.4592], 80],
    ['the Broomway', [51.5528, 0.8637], 400],
    ['the Leven sands of Morecambe Bay', [54.184, -3.03], 500],
    ['the Duddon sands', [54.225, -3.21], 300],
  ])('has no path on %s', async (_, position, clearanceM) => {
    const graph = await loadGraph(position, 2);
    const points = listEdges(graph).flatMap((edge) => graph.getEdgeShape(edge).points);
    expect(points.filter((point) => getDistanceM(toLatLon(point), toLatLon(position)) < clearanceM)).toEqual(
      [],
    );
  });

  it.each<Journey>([
    ['up Mam Tor from Hollins Cross', [53.3575, -1.7972], [53.3493, -1.8096]],
    ['up Cat Bells from Hawes End', [54.5802, -3.1665], [54.5684, -3.1707]],
    ['up Snowdon from Pen-y-Pass', [53.0804, -4.0211], [53.0685, -4.0762]],
    ['up Snowdon from Llanberis', [53.1164, -4.1194], [53.0685, -4.0762]],
    ['up Snowdon from Rhyd Ddu', [53.0523, -4.1343], [53.0685, -4.0762]],
    ['up Helvellyn from Swirls', [54.5422, -3.0573], [54.527, -3.0176]],
    ['up Scafell Pike from Wasdale', [54.4565, -3.2628], [54.4542, -3.2115]],
    ['up Ben Nevis from Glen Nevis', [56.8106, -5.0771], [56.7968, -5.0035]],
    ['up Pen y Fan from Pont ar Daf', [51.8688, -3.4728], [51.8841, -3.4368]],
    ['up Ben Lomond from Rowardennan', [56.1515, -4.6427], [56.1903, -4.633]],
    ["up the Devil's Kitchen", [53.1101, -4.0324], [53.1064, -4.0365]],
    ['up Fleetwith Edge', [54.5211, -3.2415], [54.5166, -3.2283]],
    ['over Cofa Pike', [54.5117, -2.9757], [54.4969, -2.9917]],
    ['along the Corridor Route', [54.4753, -3.2065], [54.4592, -3.2162]],
    ['over Crinkle Crags, around the Bad Step', [54.4308, -3.1573], [54.4349, -3.1585]],
    ['up Pen-y-ghent', [54.1506, -2.2522], [54.156, -2.2486]],
    ['into Gordale Scar', [54.0672, -2.1342], [54.0718, -2.1316]],
    ['up Malham Cove from Malham', [54.0619, -2.1528], [54.0733, -2.1585]],
    ['along the cliffs from Lynton to the Valley of Rocks', [51.2313, -3.8375], [51.2325, -3.856]],
    ['along the sea wall at Dawlish', [50.5807, -3.4646], [50.5975, -3.4445]],
    ['over Barmouth Bridge', [52.7197, -4.0489], [52.7077, -4.0318]],
  ])('keeps the way %s', async (_, from, to) => {
    expect((await measureJourney(from, to))?.detourRatio).toBeLessThan(1.8);
  });

  it.each<Journey>([
    ['the Llangollen Canal, on its hillside', [52.9721, -3.1707], [52.9728, -3.0877]],
    ['the Rochdale Canal, in its gorge', [53.7403, -2.0137], [53.7128, -2.0985]],
    ['the Monsal Trail, through its tunnels', [53.2318, -1.676], [53.2563, -1.7935]],
    ['the Camel Trail', [50.5195, -4.8405], [50.5375, -4.9345]],
  ])('shows little climb along %s', async (_, from, to) => {
    expect((await measureJourney(from, to))?.climbPerKmM).toBeLessThan(6);
  });

  it('has paths but no elevations in Northern Ireland', async () => {
    const graph = await loadGraph([55.08, -6.06], 21);
    expect(graph.hasElevation).toBe(false);
    expect(graph.getEdgeShape(0).elevation).toBeNull();
  });
});
