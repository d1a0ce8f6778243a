import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { uploadPhoto } from '@/api/uploads';
import { Button } from '@/components/button';
import { PhotoSourceSheet } from '@/components/photo-source-sheet';
import { useToast } from '@/components/use-toast';
import { UserAvatar } from '@/household/user-avatar';
import { useServices } from '@/services/services-context';
import { useApi, useProfileActions, useUser } from '@/state/hooks/use-session';
import { createStylesHook } from '@/theme/create-styles-hook';

export function AvatarEditor(): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const toast = useToast();
  const api = useApi();
  const { photoFiles } = useServices();
  const { updateProfile } = useProfileActions();
  const hasPhoto = useUser().avatarRef !== null;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  /** A null `uri` removes the photo. */
  async function saveAvatar(uri: string | null): Promise<void> {
    const avatarRef =
      uri && (await uploadPhoto(api, await photoFiles.createFormPart(uri)));
    await updateProfile({ avatarRef });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: saveAvatar,
    onError: toast.showError,
  });

  return (
    <View style={styles.editor}>
      <UserAvatar size="profile" />
      <Button
        variant="text"
        isCompact
        icon="camera-outline"
        label={t(hasPhoto ? 'profile.changePhoto' : 'profile.addPhoto')}
        isLoading={isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <PhotoSourceSheet
        title={t('profile.photo')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={(uri) => mutate(uri)}
        onRemove={hasPhoto ? () => mutate(null) : undefined}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  editor: { alignItems: 'center', paddingTop: spacing.xs },
}));
