import {configureApi} from '../../../src/services/api/config';
import {getSessionToken, startSession} from '../../../src/store/session';
import {API_URL, createServices} from '../../support';
import {SESSION} from './factories';

/** Starts a session without rendering a screen. */
export async function signIn(baseUrl = API_URL, session = SESSION) {
  configureApi({baseUrl, getToken: getSessionToken, onError: () => {}});
  await startSession(session, createServices().tokenStorage);
}
