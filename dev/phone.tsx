import 'expo';
import type {ReactElement} from 'react';
import {AppRegistry, NativeModules} from 'react-native';
import {App} from '../App';
import type {AppServices} from '../src/services/appServices';
import {nativeServices} from '../src/services/native';
import {getDevApiUrl} from './apiUrl';
import {BillingPanel, devBillingService} from './billing';
import {fakePushService} from './push/fakePushService';

const apiUrl = getDevApiUrl(NativeModules.SourceCode.getConstants().scriptURL);

const services: AppServices = {
  ...nativeServices,
  billing: devBillingService,
  push: fakePushService,
};

function PhoneApp(): ReactElement {
  return (
    <App apiUrl={apiUrl} services={services}>
      <BillingPanel />
    </App>
  );
}

AppRegistry.registerComponent('Tonaseki', () => PhoneApp);
