export type CalendarParams = {
  EventDetail: { eventId: string };
  /** Without `eventId`, creates an event. `date` has the form YYYY-MM-DD. */
  EventEditor: { eventId?: string; date?: string } | undefined;
  CalendarFeed: undefined;
};
