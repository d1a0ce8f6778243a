import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Announcement } from '@/api/types';
import { AppText } from '@/components/app-text';
import { FormTextField } from '@/components/form-text-field';
import { IconTile } from '@/components/icon-tile';
import { RowGroup } from '@/components/row-group';
import { SwitchRow } from '@/components/switch-row';
import { getChangedFields } from '@/domain/changed-fields';
import { LIMITS } from '@/domain/limits';
import { MissingRowScreen } from '@/household/missing-row-screen';
import { RowEditorScreen } from '@/household/row-editor-screen';
import { useRowForm } from '@/household/use-row-form';
import type { ScreenProps } from '@/navigation/params';
import { useHome } from '@/state/hooks/use-home';
import { useRow } from '@/state/hooks/use-rows';

import { createAnnouncementSchema } from './announcement-schema';

function AnnouncementForm({
  announcement,
}: {
  /** Undefined for a new announcement. */
  announcement: Announcement | undefined;
}): ReactElement {
  const { t } = useTranslation('announcements');
  const home = useHome();
  const { form, editorProps } = useRowForm({
    row: announcement,
    schema: createAnnouncementSchema(t),
    getInitialValues: () => ({
      body: announcement?.body ?? '',
      pinned: announcement?.pinned ?? false,
    }),
    toCreateWrite: (id, values) => ({
      type: 'createAnnouncement',
      body: { id, ...values },
    }),
    toUpdateWrite(id, original, edited) {
      const body = getChangedFields(original, edited);
      return body && { type: 'updateAnnouncement', id, body };
    },
  });
  const { control } = form;

  return (
    <RowEditorScreen
      {...editorProps}
      title={t(announcement ? 'editor.editTitle' : 'compose')}
      submitLabel={announcement ? undefined : t('editor.post')}
      footer={
        <AppText variant="caption" align="center">
          {announcement
            ? t('editor.editNote')
            : t('editor.postNote', { homeName: home.name })}
        </AppText>
      }
    >
      <FormTextField
        control={control}
        name="body"
        label={t('editor.body')}
        placeholder={t('editor.placeholder')}
        limit={LIMITS.announcementBody}
        isCounterAlwaysVisible
        multiline
        minLineCount={6}
        autoFocus
      />
      <RowGroup>
        <Controller
          control={control}
          name="pinned"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              title={t('menu.pin')}
              subtitle={t('editor.pinHint')}
              leading={<IconTile icon="pin-outline" />}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </RowGroup>
    </RowEditorScreen>
  );
}

export function AnnouncementEditorScreen({
  route,
}: ScreenProps<'AnnouncementEditor'>): ReactElement {
  const { t } = useTranslation('announcements');
  const announcementId = route.params?.announcementId;
  const announcement = useRow('announcements', announcementId);

  if (announcementId !== undefined && !announcement) {
    return <MissingRowScreen title={t('editor.editTitle')} leading="close" />;
  }
  return <AnnouncementForm announcement={announcement} />;
}
