import {readFileSync} from 'node:fs';
import {checkVariable, type Config} from '../config';
import {createAppStoreVerifier} from './appStoreVerifier';
import {createPlayVerifier} from './playVerifier';
import type {ReceiptVerifiers} from './receiptVerifier';

/** Creates the verifier of each store whose key is configured. */
export async function loadStoreVerifiers(
  config: Config,
): Promise<ReceiptVerifiers> {
  const certificatePath = config.APP_STORE_ROOT_CERTIFICATE_PATH;
  const playPublicKey = config.PLAY_PUBLIC_KEY;
  const verifiers: ReceiptVerifiers = {};
  if (certificatePath) {
    verifiers.ios = await checkVariable('APP_STORE_ROOT_CERTIFICATE_PATH', () =>
      createAppStoreVerifier(readFileSync(certificatePath)),
    );
  }
  if (playPublicKey) {
    verifiers.android = await checkVariable('PLAY_PUBLIC_KEY', () =>
      createPlayVerifier(playPublicKey),
    );
  }
  return verifiers;
}
