import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { shadows } from './theme';

/** The floating container of the header and the tab bar. */
export function Pill({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx(
        'h-pill flex-row items-center rounded-pill border border-white/10 bg-surface px-[3px]',
        className,
      )}
      style={{ boxShadow: shadows.floating }}
      {...props}
    />
  );
}
