import 'expo';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {parseReleaseApiUrl} from './src/services/api/config';
import {nativeServices} from './src/services/native';

const apiUrl = parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

function ReleaseApp() {
  return <App apiUrl={apiUrl} services={nativeServices} />;
}

AppRegistry.registerComponent('Tonaseki', () => ReleaseApp);
