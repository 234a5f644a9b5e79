// Names where an entry came from, and opens that source when it has an address.
import { useOpenExternal } from '../../hooks/useOpenExternal.js';
import { ListRow } from '../common/ListRow.js';

export function SourceRow({ source, sourceUrl }) {
  const { openUrl } = useOpenExternal();
  return (
    <ListRow
      icon="book-outline"
      title="Source"
      subtitle={source}
      onPress={sourceUrl ? () => openUrl(sourceUrl) : undefined}
    />
  );
}
