import './src/platform/polyfills';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import App from './src/App';
import {createNativePlatform} from './src/platform/createNativePlatform';

const platform = createNativePlatform();
const Root = () => <App platform={platform} />;

AppRegistry.registerComponent(appName, () => Root);
