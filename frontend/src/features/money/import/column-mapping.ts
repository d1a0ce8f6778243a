/** For each member column of the file, a user id, or null for a new former member. */
export type ColumnMapping = readonly (string | null)[];

/** A member maps to one column at most, so any other column with `userId` becomes unmapped. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  userId: string | null,
): ColumnMapping {
  return mapping.map((currentUserId, index) => {
    if (index === columnIndex) return userId;
    return currentUserId === userId ? null : currentUserId;
  });
}

/** Returns the API's `memberIds` field. */
export function serializeMapping(mapping: ColumnMapping): string {
  return mapping.map((userId) => userId ?? '').join(',');
}
