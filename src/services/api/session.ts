import {signInResponseSchema} from '@gate-finder/common/api';
import {DEFAULT_LANGUAGE} from '../../i18n/languages';
import type {Services} from '../../types/services';
import type {Credentials} from '../storage/accountStores';
import type {Stores} from '../storage/loadStores';
import {hasErrorCode} from './ApiError';
import type {SendRequest} from './httpClient';
import {readToken, writeToken} from './tokenStorage';

export interface Session {
  /** Signs in on first need. After a 401, signs in again and repeats `send` once. */
  sendWithToken<Result>(
    send: (token: string) => Promise<Result>,
  ): Promise<Result>;
  /** False while this installation has never started a sign-in. */
  hasAccount(): boolean;
}

export function createSession(
  {idGenerator, secureStorage}: Services,
  stores: Stores,
  sendRequest: SendRequest,
): Session {
  /** Shared by concurrent requests, so that they cause one sign-in. */
  let sharedToken: Promise<string> | null = null;

  async function createCredentials(): Promise<Credentials> {
    const credentials = {
      installId: idGenerator.createUuid(),
      installSecret: idGenerator.createUuid(),
    };
    await stores.credentials.updateValue(() => credentials);
    return credentials;
  }

  async function issueToken(): Promise<string> {
    const {installId, installSecret} =
      stores.credentials.getValue() ?? (await createCredentials());
    const language = stores.settings.getValue().language ?? DEFAULT_LANGUAGE;
    const {token} = await sendRequest({
      method: 'POST',
      url: '/users',
      data: {installSecret, language},
      responseSchema: signInResponseSchema,
    });
    await writeToken(secureStorage, installId, token);
    return token;
  }

  async function loadToken(): Promise<string> {
    const credentials = stores.credentials.getValue();
    const storedToken =
      credentials && (await readToken(secureStorage, credentials.installId));
    return storedToken ?? issueToken();
  }

  function getSharedToken(obtainToken: () => Promise<string>): Promise<string> {
    sharedToken ??= obtainToken().catch(error => {
      sharedToken = null;
      throw error;
    });
    return sharedToken;
  }

  return {
    async sendWithToken(send) {
      const usedToken = getSharedToken(loadToken);
      const token = await usedToken;
      try {
        return await send(token);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
        if (sharedToken === usedToken) {
          sharedToken = null;
        }
        return send(await getSharedToken(issueToken));
      }
    },
    hasAccount: () =>
      sharedToken !== null || stores.credentials.getValue() !== null,
  };
}
