import type { ReactElement } from 'react';

import { IS_SYNTHETIC_DATASET, PRESET_PLACES } from '../dataset';
import { SYNTHETIC_DATA_NOTICE } from '../synthetic/syntheticDataNotice';
import { useFrameStore } from './frame.store';
import { LocationControls } from './LocationControls';
import { SimulatorCheckbox, SimulatorSelect } from './SimulatorFields';
import { WalkControls } from './WalkControls';

export function ControlPanel(): ReactElement {
  const { isPanelOpen, message } = useFrameStore();
  return (
    <aside aria-label="Phone simulator" data-open={isPanelOpen}>
      <button
        className="panel-toggle"
        aria-label="Simulator controls"
        aria-expanded={isPanelOpen}
        onClick={() => useFrameStore.setState({ isPanelOpen: !isPanelOpen, message: null })}
      />
      <div className="panel">
        <h1>Fingerpost</h1>
        <p>
          Try “8 km loop from {PRESET_PLACES[0].name} finishing at a pub”. These controls play the part of the
          phone.
        </p>
        {IS_SYNTHETIC_DATASET && <p className="callout">{SYNTHETIC_DATA_NOTICE}</p>}
        {message && (
          <p className="callout" role="status">
            {message}
          </p>
        )}
        <LocationControls />
        <section>
          <h2>Network</h2>
          <SimulatorCheckbox label="Airplane mode" field="isAirplaneMode" />
          <SimulatorSelect
            label="Tile server"
            field="tileFault"
            options={[
              ['none', 'Working'],
              ['slow', 'Slow'],
              ['broken', 'Broken'],
            ]}
          />
        </section>
        <WalkControls />
      </div>
    </aside>
  );
}
