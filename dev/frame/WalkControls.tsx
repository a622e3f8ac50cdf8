import type { ReactElement } from 'react';

import { STRAY_DISTANCE_M, walkLatestRoute } from '../simulator/gpsSimulation';
import { simulatorStore, useSimulator } from '../simulator/simulator.store';
import { showSimulatorMessage } from './frame.store';
import { SimulatorCheckbox, SimulatorSelect } from './SimulatorFields';

async function startWalking(): Promise<void> {
  showSimulatorMessage((await walkLatestRoute()) ? null : 'Save a walk first, then start navigation.');
}

export function WalkControls(): ReactElement {
  const { isWalking, isStraying, walkedRoute, hapticPulseCount, wakeLockCount } = useSimulator(
    (state) => state,
  );
  return (
    <section>
      <h2>
        Walking{' '}
        <small>{`Haptic pulses: ${hapticPulseCount} · Wake lock: ${wakeLockCount > 0 ? 'on' : 'off'}`}</small>
      </h2>
      <div className="row">
        {isWalking ? (
          <button onClick={() => simulatorStore.setState({ isWalking: false })}>Stand still</button>
        ) : (
          <button onClick={startWalking}>Walk the route</button>
        )}
        <button
          disabled={walkedRoute === null}
          onClick={() => simulatorStore.setState({ isStraying: !isStraying })}
        >
          {isStraying ? 'Come back' : `Stray ${STRAY_DISTANCE_M} m`}
        </button>
      </div>
      <SimulatorSelect
        label="Playback speed"
        field="speedKmh"
        options={[
          [4.5, 'Walking'],
          [9, 'Running'],
          [30, 'Fast'],
          [150, 'Very fast'],
        ]}
      />
      <SimulatorSelect
        label="GPS accuracy"
        field="accuracyM"
        options={[
          [10, 'Good (10 m)'],
          [40, 'Weak (40 m)'],
          [80, 'Unusable (80 m)'],
        ]}
      />
      <SimulatorCheckbox label="Receiving fixes" field="hasGpsSignal" />
    </section>
  );
}
