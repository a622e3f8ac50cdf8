import type { ReactElement } from 'react';

import type { IconName } from '@/components/layout/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { POI_ICONS } from '@/components/map/routeOverlays';
import { describePoi, describeRouteNote } from '@/engine/format/routeText';
import { useSettings } from '@/hooks/useAppContext';
import type { Route, RouteNote } from '@/types/route';

const NOTE_ICONS: Record<RouteNote['kind'], IconName> = {
  main_road: 'car-outline',
  steep: 'trending-up-outline',
  ford: 'water-outline',
  high_ground: 'triangle-outline',
  repeated_path: 'repeat-outline',
  off_target: 'resize-outline',
  distant_start: 'flag-outline',
};

export function RouteNotesSection({ route }: { route: Route }): ReactElement | null {
  const { units } = useSettings();
  if (route.pois.length === 0 && route.notes.length === 0) return null;
  return (
    <Section title="On the way">
      {route.pois.map((poi) => (
        <ListRow key={poi.id} icon={POI_ICONS[poi.kind]} title={describePoi(poi, route.distanceKm, units)} />
      ))}
      {route.notes.map((note) => (
        <ListRow
          key={note.kind}
          icon={NOTE_ICONS[note.kind]}
          tone="warning"
          title={describeRouteNote(note, units)}
        />
      ))}
    </Section>
  );
}
