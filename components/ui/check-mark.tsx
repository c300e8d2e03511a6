import type { ReactElement } from 'react';

import { Icon } from './icon';

const ICONS = {
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
} as const;

/** The mark of a row or tile whose role is `checkbox` or `radio`. */
export function CheckMark({
  isChecked,
  kind = 'checkbox',
}: {
  isChecked: boolean;
  kind?: keyof typeof ICONS;
}): ReactElement {
  const { checked, unchecked } = ICONS[kind];
  return <Icon name={isChecked ? checked : unchecked} color={isChecked ? 'primary' : 'onSurfaceVariant'} />;
}
