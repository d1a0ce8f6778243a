import type { Write, WriteOf } from './write';

/** The writes that can carry a new photo. */
export type PhotoWrite = WriteOf<
  'completeChore' | 'createExpense' | 'updateExpense'
>;

/** Returns `write` with the flag that tells other members that a photo will follow. */
export function markPhotoPending(write: PhotoWrite): PhotoWrite {
  switch (write.type) {
    case 'completeChore':
      return { ...write, body: { ...write.body, photoPending: true } };
    case 'createExpense':
      return { ...write, body: { ...write.body, receiptPending: true } };
    case 'updateExpense':
      return { ...write, body: { ...write.body, receiptPending: true } };
  }
}

/** Returns the id of the expense or completion whose photo `write` sets or removes, if any. */
export function getPhotoRowId(write: Write): string | null {
  switch (write.type) {
    case 'completeChore':
    case 'createExpense':
      return write.body.id;
    case 'attachCompletionPhoto':
    case 'undoChoreCompletion':
      return write.id;
    case 'updateExpense':
      return 'receiptRef' in write.body || 'receiptPending' in write.body
        ? write.id
        : null;
    default:
      return null;
  }
}

/** Whether `write` stores the ref of an uploaded photo. */
export function isAttachWrite(write: Write): boolean {
  return (
    write.type === 'attachCompletionPhoto' ||
    (write.type === 'updateExpense' &&
      typeof write.body.receiptRef === 'string')
  );
}

/** Returns the write that stores `ref` on the row of `write`. */
export function createAttachWrite(write: Write, ref: string): Write {
  const id = getPhotoRowId(write);
  if (id === null) {
    throw new Error(`write of type ${write.type} cannot have a photo`);
  }
  return 'choreId' in write
    ? {
        type: 'attachCompletionPhoto',
        choreId: write.choreId,
        id,
        photoRef: ref,
      }
    : { type: 'updateExpense', id, body: { receiptRef: ref } };
}
