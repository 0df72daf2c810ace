import {flushSync} from 'react-dom';
import type {PhoneControls} from '../phoneControls';
import {auditScreen} from './audit/auditScreen';
import {waitForStableScreen} from './audit/waitForStableScreen';
import {scheduleReinstall} from './installation';
import type {PreviewServices} from './services/createPreviewServices';
import type {SettingsStore} from './settingsStore';

export function createPhoneControls(
  settings: SettingsStore,
  services: PreviewServices,
): PhoneControls {
  const {getValue: getSettings, updateSettings} = settings;

  return {
    setPosition: position => updateSettings({position, walkDirection: 'none'}),
    setWalkDirection: walkDirection => updateSettings({walkDirection}),
    setAccuracy: accuracyM => updateSettings({accuracyM}),
    setOnline: isOnline => updateSettings({isOnline}),
    setPermission(name, status) {
      const permissions = {...getSettings().permissions, [name]: status};
      // React would otherwise batch both updates, and never render the first.
      flushSync(() => updateSettings({permissions, isForeground: false}));
      updateSettings({isForeground: true});
    },
    setPromptAnswer: promptAnswer => updateSettings({promptAnswer}),
    setCameraImage: cameraImage => updateSettings({cameraImage}),
    setStoreOutcome: storeOutcome => updateSettings({storeOutcome}),
    completePendingPurchase: services.billing.completePendingPurchase,
    clearStoreOwnership: services.billing.clearOwnership,
    setClock: nowMs => updateSettings({clockOffsetMs: nowMs - Date.now()}),
    advanceClock: durationMs =>
      updateSettings({clockOffsetMs: getSettings().clockOffsetMs + durationMs}),
    getNowMs: services.clock.getNowMs,
    setForeground: isForeground => updateSettings({isForeground}),
    runBackgroundTask: services.backgroundFetch.runTask,
    openLink: services.links.emitLink,
    scheduleFontScale: fontScale => updateSettings({fontScale}),
    scheduleReinstall,
    waitForStableScreen,
    auditScreen,
    getActivity: () => ({
      sharedTexts: services.sharing.getSharedTexts(),
      openedUrls: services.links.getOpenedUrls(),
      announcements: services.screenReader.getAnnouncements(),
      hapticPulseCount: services.haptics.getPulseCount(),
      activeWakeLockCount: services.wakeLock.getActiveLockCount(),
      activeWatchCount: services.locationProvider.getActiveWatchCount(),
      openSettingsCount: services.permissions.getOpenSettingsCount(),
      displayedNotifications:
        services.notifications.getDisplayedNotifications(),
      scheduledNotifications:
        services.notifications.getScheduledNotifications(),
    }),
  };
}
