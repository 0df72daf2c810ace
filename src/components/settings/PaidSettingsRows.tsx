export function PaidSettingsRows(): null {
  return null;
}
