export function HijriDateCaption(): null {
  return null;
}
