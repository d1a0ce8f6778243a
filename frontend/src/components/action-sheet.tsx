import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { Action } from './action';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';
import type { SheetProps } from './sheet';

export type SheetAction = Action & {
  description?: string;
  isDestructive?: boolean;
};

type ActionSheetProps = Omit<SheetProps, 'isFullHeight'> & {
  actions: readonly SheetAction[];
};

/** A menu of commands that closes before it runs the selected one. `children` precede the menu. */
export function ActionSheet({
  actions,
  children,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  useEffect(() => {
    if (sheetProps.isVisible) {
      Keyboard.dismiss();
    }
  }, [sheetProps.isVisible]);

  return (
    <Sheet {...sheetProps}>
      {children}
      <RowGroup>
        {actions.map(
          ({
            label,
            description,
            icon,
            isDestructive,
            isDisabled,
            onPress,
          }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              titleColor={
                isDisabled ? 'onSurfaceVariant' : getTitleColor(isDestructive)
              }
              leading={
                icon && (
                  <IconTile
                    icon={icon}
                    tone={isDestructive ? 'error' : 'primary'}
                  />
                )
              }
              isDisabled={isDisabled}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ),
        )}
      </RowGroup>
    </Sheet>
  );
}

function getTitleColor(isDestructive = false): 'error' | 'onSurface' {
  return isDestructive ? 'error' : 'onSurface';
}
