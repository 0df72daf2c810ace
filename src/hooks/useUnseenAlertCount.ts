export function useUnseenAlertCount(): number {
  return 0;
}
