import type { IconName } from './icon';

/** A labeled command that a component renders as a button. */
export type Action = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
};
