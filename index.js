import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';

import { name as appName } from './app.json';

// Created once for the process: the root component mounts again when Android recreates the activity.
const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
