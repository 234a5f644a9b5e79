// The choice of a marker's status.
import { STATUS_LABELS } from '../../../domain/labels.js';
import { STATUSES } from '../../../domain/marker.js';
import { RadioGroup } from '../form/RadioGroup.js';

const DESCRIPTIONS = {
  active: 'In place, and shown to everyone',
  hidden: 'A duplicate or a mistake. Only Pro shows it',
  missing: 'Lost or stolen. Only Pro shows it',
  removed: 'Taken down on purpose. Only Pro shows it',
};
const OPTIONS = STATUSES.map((value) => ({
  value,
  label: STATUS_LABELS[value],
  description: DESCRIPTIONS[value],
}));

export function StatusPicker({ value, onChange }) {
  return <RadioGroup label="Status" options={OPTIONS} value={value} onChange={onChange} />;
}
