import { STATUS_LABELS } from '../../domain/outcome';
import { ABSENCE_LABELS } from '../../domain/visits';
import { Badge } from './Badge';

const BADGES = {
  pass: { icon: 'check', tone: 'pass', label: STATUS_LABELS.pass },
  visualOnly: { icon: 'eye', tone: 'accent', label: STATUS_LABELS.visualOnly },
  fail: { icon: 'close', tone: 'fail', label: STATUS_LABELS.fail },
  notTested: { icon: 'minus', tone: 'neutral', label: STATUS_LABELS.notTested },
  repaired: { icon: 'wrench', tone: 'purple', label: STATUS_LABELS.repaired },
  inDate: { icon: 'check', tone: 'pass', label: 'In date' },
  due: { icon: 'clock', tone: 'warning', label: 'Due' },
  overdue: { icon: 'clock', tone: 'warning', label: 'Overdue' },
  notFound: {
    icon: 'searchOff',
    tone: 'neutral',
    label: ABSENCE_LABELS.notFound,
  },
  inUse: { icon: 'plug', tone: 'neutral', label: ABSENCE_LABELS.inUse },
  disposed: { icon: 'trash', tone: 'neutral', label: ABSENCE_LABELS.disposed },
};

export function StatusBadge({ status }) {
  return <Badge {...BADGES[status]} />;
}
