import type { CalendarEvent } from '@/api/types';
import { getDatePart } from '@/domain/dates';

import { createParams, type WriteDefinition } from './write-definition';

export const createEvent: WriteDefinition<'createEvent'> = {
  getRows: ({ body }) => [
    { collection: 'events', id: body.id, isCreated: true },
  ],
  sendRequest: ({ body }, request) =>
    request.client.POST('/homes/{homeId}/events', {
      params: createParams(request, {}),
      body,
    }),
  applyToDraft(draft, { body }, { userId, createdAt }) {
    draft.insertRow(
      'events',
      normalizeDates({
        location: '',
        notes: '',
        ...body,
        createdBy: userId,
        createdAt,
        deletedAt: null,
      }),
    );
  },
};

export const updateEvent: WriteDefinition<'updateEvent'> = {
  getRows: ({ id }) => [{ collection: 'events', id }],
  sendRequest: ({ id, body }, request) =>
    request.client.PATCH('/homes/{homeId}/events/{id}', {
      params: createParams(request, { id }),
      body,
    }),
  applyToDraft(draft, { id, body }) {
    draft.updateRow('events', id, (event) =>
      normalizeDates({ ...event, ...body }),
    );
  },
};

function normalizeDates(event: CalendarEvent): CalendarEvent {
  if (!event.allDay) return event;
  return {
    ...event,
    startAt: getDatePart(event.startAt),
    endAt: getDatePart(event.endAt),
  };
}
