// Hermes lacks crypto.getRandomValues and Intl.PluralRules, which the modules below need on import.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/native/createNativeServices';
import { registerWidgetTask } from './src/widget/androidWidget';

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
registerWidgetTask(services);
