import { describeDecoding } from '@/src/libs/segy';

import { affectingAll, type Check, verdict } from '../Check';

export const formatSupport: Check = ({ layout, inventory }) => {
  const { severity, message } = describeDecoding(layout);
  return severity === 'pass'
    ? verdict(severity, message)
    : verdict(severity, message, affectingAll(inventory));
};
