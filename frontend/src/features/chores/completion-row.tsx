import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChoreCompletion } from '@/api/types';
import { AppText } from '@/components/app-text';
import { ListRow } from '@/components/list-row';
import { MemberAvatar } from '@/household/member-avatar';
import { RowPhoto } from '@/household/row-photo';
import { RowStatus } from '@/household/row-status';
import { useShortMemberName } from '@/household/use-short-member-name';
import { useMembers } from '@/state/hooks/use-home';
import { useRowPhoto } from '@/state/hooks/use-photo';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';

type CompletionRowProps = {
  completion: ChoreCompletion;
  title: string;
  caption: string;
  /** Follows `caption` on its line. */
  marker?: ReactNode;
  /** Precedes the photo. */
  control?: ReactNode;
  onPress?: () => void;
};

/** A completion with its author, sync status and photo. */
export function CompletionRow({
  completion,
  title,
  caption,
  marker,
  control,
  onPress,
}: CompletionRowProps): ReactElement {
  const { t } = useTranslation('chores');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { status } = useRowPhoto(completion, 'thumbnail');
  const name = useShortMemberName()(completion.doneBy);
  const isOwnCompletion = useMembers().myId === completion.doneBy;

  // With its "Retry photo" button, a failed photo is too wide to share the row.
  const isPhotoBelow = status === 'failed';
  const photo = (
    <RowPhoto
      row={completion}
      label={
        isOwnCompletion ? t('history.myPhoto') : t('history.photo', { name })
      }
    />
  );

  return (
    <View>
      <ListRow
        title={title}
        isControlInline
        leading={!isLargeText && <MemberAvatar userId={completion.doneBy} />}
        subtitle={
          <>
            <AppText variant="caption">{caption}</AppText>
            {marker}
            <RowStatus collection="choreCompletions" id={completion.id} />
          </>
        }
        trailingControl={
          <>
            {control}
            {!isPhotoBelow && photo}
          </>
        }
        onPress={onPress}
      />
      {isPhotoBelow && (
        <View style={[styles.failedPhoto, isLargeText && styles.unindented]}>
          {photo}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  unindented: { paddingLeft: spacing.lg },
  failedPhoto: { paddingLeft: 2 * spacing.xxl, paddingBottom: spacing.md },
}));
