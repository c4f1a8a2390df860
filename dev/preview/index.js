import {AppRegistry} from 'react-native';

import App from '~/App';
import {name as appName} from '../../app.json';
import {createPreviewPlatform} from './createPreviewPlatform';

const rootTag = document.getElementById('root');
const platform = createPreviewPlatform(rootTag.dataset.apiUrl);

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {rootTag, initialProps: {platform}});
