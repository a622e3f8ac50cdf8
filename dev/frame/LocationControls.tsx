import type { ReactElement } from 'react';

import { createGeocoder } from '@/engine/places/createGeocoder';

import { PRESET_PLACES } from '../dataset';
import { browserBundleReader } from '../fakes/browserBundleReader';
import { setSimulatedPosition } from '../simulator/gpsSimulation';
import { useSimulator } from '../simulator/simulator.store';
import { showSimulatorMessage } from './frame.store';
import { SimulatorSelect } from './SimulatorFields';

async function submitLocation(form: FormData): Promise<void> {
  const text = String(form.get('location'));
  const position = await createGeocoder(browserBundleReader).find(text);
  if (position) setSimulatedPosition(position);
  showSimulatorMessage(position ? null : `No UK place matches “${text}”.`);
}

export function LocationControls(): ReactElement {
  const position = useSimulator((state) => state.position);
  return (
    <section>
      <h2>
        Location <small>{`${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}`}</small>
      </h2>
      <div className="row">
        {PRESET_PLACES.map((place) => (
          <button
            key={place.name}
            aria-pressed={place.lat === position.lat}
            onClick={() => setSimulatedPosition(place)}
          >
            {place.name}
          </button>
        ))}
      </div>
      <form className="row" action={submitLocation}>
        <input
          name="location"
          aria-label="Simulated location"
          placeholder="Place, postcode or lat, lon"
          required
        />
        <button>Move</button>
      </form>
      <SimulatorSelect
        label="Permission"
        field="permission"
        options={[
          ['granted', 'Allowed'],
          ['approximate', 'Approximate only'],
          ['denied', 'Denied'],
          ['disabled', 'Switched off'],
        ]}
      />
    </section>
  );
}
