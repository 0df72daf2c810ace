import {getAdapter} from 'axios';
import {NativeModules} from 'react-native';
import type {HttpTransport} from '../../types/network';

// babel.config.js inlines the value, and requires one for a release bundle.
declare const process: {env: {API_URL: string | null}};

const DEVELOPMENT_API_PORT = 3000;

/** Returns the API's address on the machine whose Metro served this bundle. */
function getDevelopmentApiUrl(): string {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  const hostname = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}

export const httpTransport: HttpTransport = {
  baseUrl: process.env.API_URL ?? getDevelopmentApiUrl(),
  adapter: config => getAdapter('xhr')(config),
};
