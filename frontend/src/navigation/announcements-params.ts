export type AnnouncementsParams = {
  /** The feed scrolls to `announcementId`. */
  Announcements: { announcementId?: string } | undefined;
};
