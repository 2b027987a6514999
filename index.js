import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createDeviceServices} from './src/device/createDeviceServices';

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
