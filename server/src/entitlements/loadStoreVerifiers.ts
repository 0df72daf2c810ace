import {readFileSync} from 'node:fs';
import type {Config} from '../config';
import {createAppStoreVerifier} from './appStoreVerifier';
import {createPlayVerifier} from './playVerifier';
import type {ReceiptVerifier, ReceiptVerifiers} from './receiptVerifier';

function loadVerifier(
  variableName: keyof Config,
  createVerifier: () => ReceiptVerifier,
): ReceiptVerifier {
  try {
    return createVerifier();
  } catch (error) {
    throw new Error(`Invalid configuration. ${variableName}: ${error}`);
  }
}

/** Creates the verifier of each store whose key is configured. */
export function loadStoreVerifiers(config: Config): ReceiptVerifiers {
  const certificatePath = config.APP_STORE_ROOT_CERTIFICATE_PATH;
  const playPublicKey = config.PLAY_PUBLIC_KEY;
  const verifiers: ReceiptVerifiers = {};
  if (certificatePath) {
    verifiers.ios = loadVerifier('APP_STORE_ROOT_CERTIFICATE_PATH', () =>
      createAppStoreVerifier(readFileSync(certificatePath)),
    );
  }
  if (playPublicKey) {
    verifiers.android = loadVerifier('PLAY_PUBLIC_KEY', () =>
      createPlayVerifier(playPublicKey),
    );
  }
  return verifiers;
}
