import { useEffect, useState } from 'react';

import { getBoundingBox } from '@/engine/geo/measure';
import { useServices } from '@/hooks/useAppContext';
import type { LatLon } from '@/types/geo';
import type { CurrentPositionResult } from '@/types/location';
import type { MapCamera, MapPadding } from '@/types/map';
import type { RouteOption } from '@/types/route';

import { showToast } from '../layout/toast';

interface PlanCamera {
  camera: MapCamera;
  showOptions(): void;
  showCurrentPosition(): Promise<void>;
}

/** Leaves room for the map buttons on the right and for "Use this route" below. */
const PADDING: MapPadding = { top: 42, right: 64, bottom: 76, left: 24 };
const UK_CAMERA: MapCamera = { kind: 'center', center: { lat: 54.3, lon: -3.2 }, zoom: 5 };
const LOCAL_ZOOM = 13;

const POSITION_FAILURE_MESSAGES: Record<Exclude<CurrentPositionResult['status'], 'ok'>, string> = {
  denied: 'Fingerpost isn’t allowed to use your location. You can change that in the phone’s settings.',
  approximate: 'Your location is only approximate. Turn on precise location in the phone’s settings.',
  unavailable: 'Your location isn’t available. Check that it’s switched on.',
};

function createOptionsCamera(options: RouteOption[]): MapCamera {
  return {
    kind: 'bounds',
    bbox: getBoundingBox(options.flatMap((option) => option.geometry)),
    padding: PADDING,
  };
}

function createLocalCamera(center: LatLon): MapCamera {
  return { kind: 'center', center, zoom: LOCAL_ZOOM };
}

/** Fits each new set of options. With none, it starts at the last known position, or else the whole UK. */
export function usePlanCamera(options: RouteOption[]): PlanCamera {
  const { location } = useServices();
  const [camera, setCamera] = useState(UK_CAMERA);
  const [fittedOptions, setFittedOptions] = useState<RouteOption[]>();

  function showOptions(): void {
    if (options.length > 0) setCamera(createOptionsCamera(options));
  }

  async function showCurrentPosition(): Promise<void> {
    const result = await location.getCurrentPosition();
    if (result.status === 'ok') setCamera(createLocalCamera(result.position));
    else showToast('error', POSITION_FAILURE_MESSAGES[result.status]);
  }

  if (fittedOptions !== options) {
    setFittedOptions(options);
    showOptions();
  }

  useEffect(() => {
    void location.getLastKnownPosition().then((position) => {
      if (position) setCamera((current) => (current === UK_CAMERA ? createLocalCamera(position) : current));
    });
  }, [location]);

  return { camera, showOptions, showCurrentPosition };
}
