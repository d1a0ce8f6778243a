import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckIndicator } from '@/components/checkbox';
import { FieldError } from '@/components/field-error';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { MemberAvatar } from '@/household/member-avatar';
import { useShortMemberName } from '@/household/use-short-member-name';
import { useMembers } from '@/state/hooks/use-home';
import { useIsNarrow } from '@/theme/use-is-narrow';

import { moveInRotation } from './chore-form';

type RotationFieldProps = {
  value: readonly string[];
  onChange: (rotation: string[]) => void;
  error?: string;
};

function RotationRow({
  userId,
  value: rotation,
  onChange,
}: RotationFieldProps & { userId: string }): ReactElement {
  const { t } = useTranslation('chores');
  const name = useShortMemberName()(userId);
  const isNarrow = useIsNarrow();
  const index = rotation.indexOf(userId);
  const isIncluded = index >= 0;
  const turn =
    index === 0
      ? t('editor.firstTurn')
      : t('editor.laterTurn', { position: index + 1 });

  return (
    <ListRow
      role="checkbox"
      isChecked={isIncluded}
      title={name}
      titleColor={isIncluded ? 'onSurface' : 'onSurfaceVariant'}
      subtitle={isIncluded && turn}
      leading={
        <>
          <CheckIndicator shape="square" isChecked={isIncluded} />
          {!isNarrow && <MemberAvatar userId={userId} />}
        </>
      }
      onPress={() =>
        onChange(
          isIncluded
            ? rotation.filter((id) => id !== userId)
            : [...rotation, userId],
        )
      }
      trailingControl={
        isIncluded && (
          <>
            <IconButton
              icon="arrow-up"
              color="onSurfaceVariant"
              label={t('editor.moveUp', { name })}
              isDisabled={index === 0}
              onPress={() => onChange(moveInRotation(rotation, userId, -1))}
            />
            <IconButton
              icon="arrow-down"
              color="onSurfaceVariant"
              label={t('editor.moveDown', { name })}
              isDisabled={index === rotation.length - 1}
              onPress={() => onChange(moveInRotation(rotation, userId, 1))}
            />
          </>
        )
      }
    />
  );
}

/** Lists the members of the rotation in turn order, followed by the other members. */
export function RotationField(props: RotationFieldProps): ReactElement {
  const otherIds = useMembers()
    .current.map(({ userId }) => userId)
    .filter((userId) => !props.value.includes(userId));

  return (
    <View>
      <RowGroup>
        {[...props.value, ...otherIds].map((userId) => (
          <RotationRow key={userId} userId={userId} {...props} />
        ))}
      </RowGroup>
      <FieldError message={props.error} />
    </View>
  );
}
