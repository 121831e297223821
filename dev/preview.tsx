/// <reference lib="dom" />
/// <reference lib="dom.iterable" />
import './browser/preview.css';
import {registerRootComponent} from 'expo';
import type {ReactElement} from 'react';
import {App} from '../App';
import {navigationRef} from '../src/navigation/navigationRef';
import {usePreferencesStore} from '../src/store/preferences';
import {getDevApiUrl} from './apiUrl';
import {BillingPanel} from './billing';
import {browserServices} from './browser/browserServices';
import {registerFonts} from './browser/registerFonts';
import {PREVIEW_STORAGE_KEYS} from './browser/storageKeys';

const apiUrl =
  localStorage.getItem(PREVIEW_STORAGE_KEYS.apiUrl) ??
  getDevApiUrl(location.href);

const services =
  localStorage.getItem(PREVIEW_STORAGE_KEYS.billing) === 'none'
    ? {...browserServices, billing: null}
    : browserServices;

function PreviewApp(): ReactElement {
  return (
    <App apiUrl={apiUrl} services={services}>
      <BillingPanel />
    </App>
  );
}

// End-to-end tests open screens and switch the language through these.
Object.assign(window, {navigationRef, preferencesStore: usePreferencesStore});

registerFonts();
registerRootComponent(PreviewApp);
