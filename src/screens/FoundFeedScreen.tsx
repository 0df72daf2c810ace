export function FoundFeedScreen(): null {
  return null;
}
