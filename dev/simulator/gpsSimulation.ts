import CheapRuler from 'cheap-ruler';

import { offsetPosition } from '@/engine/geo/measure';
import { sampleLine } from '@/engine/geo/sampleLine';
import { createDatabase } from '@/services/database/database';
import { createRoutesRepository } from '@/services/database/routes.repository';
import { openDeviceDatabase } from '@/services/device/database';
import type { LatLon, LatLonTuple } from '@/types/geo';

import { simulatorStore } from './simulator.store';

export const STRAY_DISTANCE_M = 70;

const FIX_INTERVAL_MS = 1000;
const MS_PER_HOUR = 3_600_000;
const STRAY_BEARINGS_DEG = Array.from({ length: 24 }, (_, index) => index * 15);

/** Picks the direction that leads furthest from the route, which on a bend is not the perpendicular. */
function findStrayPosition(position: LatLon, geometry: LatLonTuple[]): LatLon {
  const ruler = new CheapRuler(position.lat);
  const line = geometry.map(([lat, lon]): [number, number] => [lon, lat]);
  const candidates = STRAY_BEARINGS_DEG.map((bearingDeg) =>
    offsetPosition(position, bearingDeg, STRAY_DISTANCE_M),
  );
  const distances = candidates.map(({ lat, lon }) =>
    ruler.distance([lon, lat], ruler.pointOnLine(line, [lon, lat]).point),
  );
  return candidates[distances.indexOf(Math.max(...distances))];
}

function advanceWalk(): void {
  const { walkedRoute, walkedM, isWalking, speedKmh, isStraying } = simulatorStore.getState();
  if (walkedRoute === null) return;
  const routeLengthM = walkedRoute.distanceKm * 1000;
  const stepM = isWalking && !isStraying ? (speedKmh * 1000 * FIX_INTERVAL_MS) / MS_PER_HOUR : 0;
  const [{ position, bearingDeg }] = sampleLine(walkedRoute.geometry, [walkedM / routeLengthM]);
  simulatorStore.setState({
    position: isStraying ? findStrayPosition(position, walkedRoute.geometry) : position,
    headingDeg: bearingDeg,
    walkedM: Math.min(walkedM + stepM, routeLengthM),
    isWalking: isWalking && walkedM < routeLengthM,
  });
}

function emitFix(): void {
  const { position, accuracyM, permission, hasGpsSignal } = simulatorStore.getState();
  if (!hasGpsSignal || permission !== 'granted') return;
  simulatorStore.setState({ lastFix: { ...position, accuracyM, ts: Date.now() } });
}

export function startGpsSimulation(): void {
  setInterval(() => {
    advanceWalk();
    emitFix();
  }, FIX_INTERVAL_MS);
}

export function setSimulatedPosition({ lat, lon }: LatLon): void {
  simulatorStore.setState({ position: { lat, lon }, walkedRoute: null, isWalking: false, isStraying: false });
}

/** Starts or continues walking the most recently opened route. Resolves to false if none is saved. */
export async function walkLatestRoute(): Promise<boolean> {
  const repository = createRoutesRepository(createDatabase(await openDeviceDatabase()));
  const [summary] = await repository.listSummaries();
  const route = summary && (await repository.findRoute(summary.id));
  if (!route) return false;
  const { walkedRoute, walkedM } = simulatorStore.getState();
  const isContinuing = walkedRoute?.id === route.id && walkedM < route.distanceKm * 1000;
  simulatorStore.setState({ walkedRoute: route, walkedM: isContinuing ? walkedM : 0, isWalking: true });
  return true;
}
