import {launchItemPhone} from './itemPhone';

/**
 * Launches a phone that may be killed just before or just after any storage
 * write, file change or request. From then on, none of its I/O calls returns.
 */
export async function launchKillablePhone(services, shouldKill) {
  let isKilled = false;
  let resolveKill;
  const killPromise = new Promise(resolve => {
    resolveKill = resolve;
  });

  async function passKillPoint() {
    isKilled ||= shouldKill();
    if (isKilled) {
      resolveKill();
      await new Promise(() => undefined);
    }
  }

  function addKillPoints(service, methodNames) {
    const methods = methodNames.map(name => [
      name,
      async (...args) => {
        await passKillPoint();
        return service[name](...args).finally(passKillPoint);
      },
    ]);
    return {...service, ...Object.fromEntries(methods)};
  }

  const phone = await launchItemPhone({
    ...services,
    storage: addKillPoints(services.storage, ['setItem']),
    photoFiles: addKillPoints(services.photoFiles, [
      'persistPhoto',
      'deletePhoto',
    ]),
    httpTransport: addKillPoints(services.httpTransport, ['adapter']),
  });
  return {...phone, killPromise, isKilled: () => isKilled};
}
