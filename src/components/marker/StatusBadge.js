// Names a status other than active.
import { STATUS_LABELS } from '../../../domain/labels.js';
import { Badge } from '../common/Badge.js';

const STATUS_COLORS = { hidden: 'textMuted', missing: 'warning', removed: 'error' };

export function StatusBadge({ status }) {
  return status === 'active' ? null : <Badge label={STATUS_LABELS[status]} color={STATUS_COLORS[status]} />;
}
