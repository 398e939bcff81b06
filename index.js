import 'react-native-url-polyfill/auto';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createBackend } from './src/api/create-backend';
import { createAndroidServices } from './src/native/create-android-services';
import { getServerUrl } from './src/native/host';
import { runBackgroundSync } from './src/store/integrations/background-sync';

// One services object, so that the app and the headless task share one store.
const services = createAndroidServices(createBackend(getServerUrl()));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

// SyncWorker.kt starts this task. React Native never finishes a task that
// rejects, which would keep the phone awake until the task's timeout.
AppRegistry.registerHeadlessTask(
  'KeyhopBackgroundSync',
  () => () => runBackgroundSync(services).catch(console.error),
);
