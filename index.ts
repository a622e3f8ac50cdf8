import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { createDeviceServices } from '@/services/device/createDeviceServices';

import { App } from './app/App';
import assetTable from './data/bundle/assets';

const services = createDeviceServices(assetTable);

function DeviceApp(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(DeviceApp);
