function formatCollection(value: unknown): string {
  if (Array.isArray(value)) {
    return `[${value.map(item => `\n${JSON.stringify(item)}`).join(',')}\n]`;
  }
  if (typeof value === 'object' && value !== null) {
    return formatEntries(value, JSON.stringify);
  }
  return JSON.stringify(value);
}

function formatEntries(
  record: object,
  formatValue: (value: unknown) => string,
): string {
  const lines = Object.entries(record).map(
    ([key, value]) => `\n${JSON.stringify(key)}:${formatValue(value)}`,
  );
  return `{${lines.join(',')}\n}`;
}

/** JSON with one record a line, so that a diff shows which doorways changed. */
export function formatJson(document: object): string {
  return `${formatEntries(document, formatCollection)}\n`;
}
