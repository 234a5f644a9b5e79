// The choice of a marker's status.
import { STATUS_LABELS } from '../../../domain/labels.js';
import { STATUSES } from '../../../domain/marker.js';
import { RadioGroup } from '../form/RadioGroup.js';

const DESCRIPTIONS = {
  active: 'In place, and shown to everyone',
  hidden: 'Off the map, as for a duplicate. Pro members can still see it',
  missing: 'Gone, and nobody knows where. Pro members can still see it',
  removed: 'Taken down on purpose. Pro members can still see it',
};
const OPTIONS = STATUSES.map((value) => ({
  value,
  label: STATUS_LABELS[value],
  description: DESCRIPTIONS[value],
}));

export function StatusPicker({ value, onChange }) {
  return <RadioGroup label="Status" options={OPTIONS} value={value} onChange={onChange} />;
}
