import type { ReactElement } from 'react';

import { formatShortDistance } from '@/engine/format/units';
import { formatCompassPoint } from '@/engine/geo/compass';
import type { GuidanceTarget } from '@/engine/guidance/getGuidance';
import { useSettings, useStoreState } from '@/hooks/useAppContext';
import type { Units } from '@/types/settings';

import { MapBanner, type MapBannerProps } from './MapBanner';

const BANNERS = {
  paused: {
    variant: 'info',
    icon: 'pause-circle-outline',
    title: 'Paused',
    detail: 'Time, distance and alerts are on hold.',
  },
  approximate: {
    variant: 'warning',
    icon: 'locate-outline',
    title: 'Your location is only approximate',
    detail: 'It’s too rough to follow a path.',
  },
  searching: {
    variant: 'info',
    icon: 'locate-outline',
    title: 'Finding your position',
    detail: 'It’s quickest under open sky.',
  },
  weak: {
    variant: 'warning',
    icon: 'warning-outline',
    title: 'GPS is weak here',
    detail: 'Alerts wait until it improves.',
  },
  stale: {
    variant: 'warning',
    icon: 'time-outline',
    title: 'Waiting for GPS',
    detail: 'This is where you last were.',
  },
  arrived: {
    variant: 'info',
    icon: 'flag-outline',
    title: 'You’re back where you started',
    detail: 'Tap End when you’re ready.',
  },
} satisfies Record<string, MapBannerProps>;

function describeTarget({ kind, distanceM, bearingDeg }: GuidanceTarget, units: Units): MapBannerProps {
  const distance = formatShortDistance(distanceM, units);
  // States where the route lies rather than "head west": the straight line may not be walkable.
  const pointer = {
    icon: 'arrow-up',
    bearingDeg,
    detail: `It’s to the ${formatCompassPoint(bearingDeg)}.`,
  } as const;
  return kind === 'rejoin'
    ? { ...pointer, variant: 'alert', title: `You've left the route, ${distance} to rejoin` }
    : { ...pointer, variant: 'info', title: `The start is ${distance} away` };
}

/** Each banner has its own key, so that a change of banner is announced. */
function renderBanner(name: keyof typeof BANNERS): ReactElement {
  return <MapBanner key={name} {...BANNERS[name]} />;
}

export function GuidanceBanner({ isApproximate }: { isApproximate: boolean }): ReactElement | null {
  const { units } = useSettings();
  const isPaused = useStoreState('navigation', (state) => state.session?.state === 'paused');
  const fixStatus = useStoreState('navigation', (state) => state.fixStatus);
  const target = useStoreState('navigation', (state) => state.guidance?.target);
  const hasArrived = useStoreState('navigation', (state) => state.guidance?.hasArrived);
  const lastAlertTs = useStoreState('navigation', (state) => state.session?.tracker.offRoute.lastAlertTs);

  if (isPaused) return renderBanner('paused');
  if (isApproximate) return renderBanner('approximate');
  if (target?.kind === 'rejoin') {
    const banner = describeTarget(target, units);
    const detail = fixStatus === 'good' ? banner.detail : `${BANNERS[fixStatus].title}.`;
    return <MapBanner key={lastAlertTs} {...banner} detail={detail} />;
  }
  if (fixStatus !== 'good') return renderBanner(fixStatus);
  if (target) return <MapBanner key="start" {...describeTarget(target, units)} />;
  return hasArrived ? renderBanner('arrived') : null;
}
