export function AccountSettingsRows(): null {
  return null;
}
