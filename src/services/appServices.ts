import {createContext, useContext, type ComponentType} from 'react';
import type {PhraseRenderer} from '../components/PhraseRendererContext';
import type {ThemePreference} from '../components/theme/ThemeProvider';
import type {IsoDate} from '../utils/dates';
import type {BillingService} from './billing/BillingService';
import type {PushService} from './push';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface DeviceSettings {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export type PhotoSelection =
  | {outcome: 'selected'; uri: string}
  | {outcome: 'cancelled' | 'denied' | 'failed'};

export interface PhotoLibrary {
  /** The `uri` of a selection is a temporary copy, which the caller passes to `deleteCopy`. */
  pickPhoto(): Promise<PhotoSelection>;
  deleteCopy(uri: string): void;
}

export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onSelect: (date: IsoDate) => void;
  /** Called after a selection and after a dismissal. */
  onClose: () => void;
}

/** The implementations that an entry point hands to `<App>`. */
export interface AppServices {
  /** Null in a build without a store adapter. */
  billing: BillingService | null;
  push: PushService;
  tokenStorage: TokenStorage;
  /** Holds the tokens of signed-out sessions until the server has revoked them. */
  revocationStorage: TokenStorage;
  deviceSettings: DeviceSettings;
  photoLibrary: PhotoLibrary;
  /** Offers a JSON document to other apps as a file. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Deletes the photos and exports that a session left on the device. */
  clearCachedFiles: () => Promise<void>;
  /** Applies the theme to system dialogs, menus and the share sheet. */
  setSystemTheme: (theme: ThemePreference) => void;
  renderPhrases: PhraseRenderer;
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
