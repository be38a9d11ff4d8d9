import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import App from './App';
import { name as appName } from './app.json';
import { createPhone } from './src/device/native';

const device = createPhone(Config);

function Civar() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => Civar);
