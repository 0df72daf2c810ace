import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/types/device';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export const ALL_GRANTED: PermissionStatuses = {
  camera: 'granted',
  exactAlarms: 'granted',
  location: 'granted',
  notifications: 'granted',
};

export interface FakePermissions extends Permissions {
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the status that a `requestable` permission has after its prompt. */
  setPromptAnswer(name: PermissionName, status: PermissionStatus): void;
  /** Lists the permissions that showed a prompt, oldest first. */
  getPromptedNames(): PermissionName[];
  getOpenSettingsCount(): number;
}

/** Every status and prompt answer is `granted` by default. */
export function createFakePermissions(
  initialStatuses: Partial<PermissionStatuses> = {},
): FakePermissions {
  const statuses = {...ALL_GRANTED, ...initialStatuses};
  const promptAnswers = {...ALL_GRANTED};
  const promptedNames: PermissionName[] = [];
  let openSettingsCount = 0;

  return {
    checkPermission: async name => statuses[name],
    async requestPermission(name) {
      if (statuses[name] === 'requestable') {
        promptedNames.push(name);
        statuses[name] = promptAnswers[name];
      }
      return statuses[name];
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    setStatus(name, status) {
      statuses[name] = status;
    },
    setPromptAnswer(name, status) {
      promptAnswers[name] = status;
    },
    getPromptedNames: () => [...promptedNames],
    getOpenSettingsCount: () => openSettingsCount,
  };
}
