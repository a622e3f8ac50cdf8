import type { ReactElement } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { showToast } from '@/components/layout/toast';
import { formatShortDistance } from '@/engine/format/units';
import { formatGridReference } from '@/engine/geo/gridReference';
import { toLatLon } from '@/engine/geo/measure';
import { useServices, useSettings } from '@/hooks/useAppContext';
import type { NamedPoint } from '@/types/geo';
import type { Route } from '@/types/route';

const GRID_REFERENCE_DIGIT_COUNT = 6;
const AT_START_TOLERANCE_M = 30;

export function RouteStartSection({ route }: { route: Route }): ReactElement {
  const services = useServices();
  const { units } = useSettings();
  const start = { ...toLatLon(route.geometry[0]), name: route.startLabel };
  const gridReference = formatGridReference(start, GRID_REFERENCE_DIGIT_COUNT);
  const carPark = route.nearestCarPark && {
    ...route.nearestCarPark,
    name: route.nearestCarPark.name ?? 'Car park',
  };

  function openInMapsApp({ lat, lon, name }: NamedPoint): void {
    services
      .openInMapsApp({ lat, lon, name })
      .catch(() => showToast('error', 'Couldn’t open a maps app on this phone.'));
  }

  function copyGridReference(text: string): void {
    services.copyText(text).then(
      () => showToast('success', 'Grid reference copied'),
      () => showToast('error', 'Couldn’t copy the grid reference.'),
    );
  }

  return (
    <Section title="Getting to the start">
      <ListRow
        icon="flag-outline"
        title={start.name}
        description="Open in your maps app"
        actionIcon="open-outline"
        onPress={() => openInMapsApp(start)}
      />
      {gridReference !== null && (
        <ListRow
          icon="grid-outline"
          title={gridReference}
          description="Grid reference"
          actionIcon="copy-outline"
          accessibilityLabel={`Copy grid reference ${gridReference}`}
          onPress={() => copyGridReference(gridReference)}
        />
      )}
      {carPark && (
        <ListRow
          icon="car-outline"
          title={carPark.name}
          description={
            carPark.distanceM <= AT_START_TOLERANCE_M
              ? 'Parking at the start'
              : `Nearest parking, ${formatShortDistance(carPark.distanceM, units)} away`
          }
          actionIcon="open-outline"
          onPress={() => openInMapsApp(carPark)}
        />
      )}
    </Section>
  );
}
