import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createApp } from './src/navigation/createApp';
import { deviceServices } from './src/utils/native/deviceServices';

const App = createApp(deviceServices());

AppRegistry.registerComponent(name, () => App);
