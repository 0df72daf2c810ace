import type {PermissionName} from '../../../../src/types/device';
import {
  createFakePermissions,
  type FakePermissions,
} from '../../../fakes/createFakePermissions';
import type {SettingsStore} from '../settingsStore';

/** Keeps the fake and `settings` in step, in both directions. */
export function createPreviewPermissions(
  settings: SettingsStore,
): FakePermissions {
  const permissions = createFakePermissions();
  settings.watchSetting('permissions', statuses => {
    for (const [name, status] of Object.entries(statuses)) {
      permissions.setStatus(name as PermissionName, status);
    }
  });

  return {
    ...permissions,
    async requestPermission(name) {
      permissions.setPromptAnswer(name, settings.getValue().promptAnswer);
      const status = await permissions.requestPermission(name);
      settings.updateSettings({
        permissions: {...settings.getValue().permissions, [name]: status},
      });
      return status;
    },
  };
}
