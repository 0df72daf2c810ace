export function LostCardTile(): null {
  return null;
}
