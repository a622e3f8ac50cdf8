import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../app/App';
import { browserServices } from './fakes/browserServices';
import { PhoneFrame } from './frame/PhoneFrame';
import { SingleTabGate } from './frame/SingleTabGate';
import { startGpsSimulation } from './simulator/gpsSimulation';
import { simulatorStore } from './simulator/simulator.store';

function DevApp(): ReactElement {
  return (
    <PhoneFrame>
      <SingleTabGate>
        <App services={browserServices} />
      </SingleTabGate>
    </PhoneFrame>
  );
}

window.simulatorStore = simulatorStore;
window.appServices = browserServices;
startGpsSimulation();
registerRootComponent(DevApp);
