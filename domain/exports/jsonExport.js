// The complete export. It is written one item per line, so that no single step serializes the whole history.

const FORMAT_VERSION = 1;
const LIST_NAMES = ['sessions', 'visits', 'manualVisits', 'savedMarkers', 'routePlans'];

function formatTimestamp(key, value) {
  return key.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value;
}

export function* generateJsonExport(history) {
  yield `{\n"formatVersion": ${FORMAT_VERSION},\n"routeEncoding": "polyline5"`;
  for (const name of LIST_NAMES) {
    yield `,\n"${name}": [`;
    for (const [index, item] of history[name].entries()) {
      yield `${index === 0 ? '' : ','}\n  ${JSON.stringify(item, formatTimestamp)}`;
    }
    yield '\n]';
  }
  yield '\n}\n';
}
