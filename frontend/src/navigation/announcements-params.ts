export type AnnouncementsParams = {
  /** The feed scrolls to `announcementId`. */
  Announcements: { announcementId?: string } | undefined;
  /** Without `announcementId`, creates an announcement. */
  AnnouncementEditor: { announcementId?: string } | undefined;
};
