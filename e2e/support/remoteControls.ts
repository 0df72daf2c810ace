import type {Page} from 'playwright-core';
import type {PhoneControls} from '../../dev/preview/phoneControls';

type ControlName = keyof PhoneControls;

type RemoteControl<Name extends ControlName> = (
  ...args: Parameters<PhoneControls[Name]>
) => Promise<Awaited<ReturnType<PhoneControls[Name]>>>;

export type RemoteControls = {
  [Name in keyof PhoneControls]: RemoteControl<Name>;
};

/** Returns the page's `window.phoneControls` as functions that Node can call. */
export function createRemoteControls(page: Page): RemoteControls {
  function bindControl<Name extends ControlName>(
    name: Name,
  ): RemoteControl<Name> {
    return (...args) =>
      page.evaluate(`window.phoneControls.${name}(...${JSON.stringify(args)})`);
  }

  return {
    setPosition: bindControl('setPosition'),
    setWalkDirection: bindControl('setWalkDirection'),
    setAccuracy: bindControl('setAccuracy'),
    setOnline: bindControl('setOnline'),
    setPermission: bindControl('setPermission'),
    setPromptAnswer: bindControl('setPromptAnswer'),
    setCameraImage: bindControl('setCameraImage'),
    setStoreOutcome: bindControl('setStoreOutcome'),
    completePendingPurchase: bindControl('completePendingPurchase'),
    clearStoreOwnership: bindControl('clearStoreOwnership'),
    setClock: bindControl('setClock'),
    advanceClock: bindControl('advanceClock'),
    getNowMs: bindControl('getNowMs'),
    setForeground: bindControl('setForeground'),
    runBackgroundTask: bindControl('runBackgroundTask'),
    openLink: bindControl('openLink'),
    scheduleFontScale: bindControl('scheduleFontScale'),
    scheduleReinstall: bindControl('scheduleReinstall'),
    waitForStableScreen: bindControl('waitForStableScreen'),
    auditScreen: bindControl('auditScreen'),
    getActivity: bindControl('getActivity'),
  };
}
