import type { ReactNode } from 'react';

import type { IconName } from './icon';

/** One choice of a single-select control. */
export type Option<Value extends string | number> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Replaces `icon` in option rows, for example with an avatar. */
  leading?: ReactNode;
};

export type SelectProps<Value extends string | number> = {
  /** The name of the whole control. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};
