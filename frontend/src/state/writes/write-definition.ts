import type { ApiClient, ApiResult } from '@/api/api';
import type { ChangeSet } from '@/api/types';

import type { HomeDraft } from '../rows/home-draft';
import type { Collection } from '../rows/table';
import type { WriteOf, WriteType } from './write';

export interface RowReference {
  collection: Collection;
  id: string;
  /** Set when the write creates the row, so that later writes to the row depend on it. */
  isCreated?: boolean;
}

export interface WriteContext {
  userId: string;
  /** The instant at which the user made the change, on the server's clock. */
  createdAt: string;
}

export interface RequestContext {
  client: ApiClient;
  homeId: string;
  idempotencyKey: string;
  createdAt: string;
}

export interface WriteDefinition<Type extends WriteType> {
  /** Returns the rows that show the write as pending. The first one names the write in a list. */
  getRows(write: WriteOf<Type>): RowReference[];
  sendRequest(
    write: WriteOf<Type>,
    request: RequestContext,
  ): Promise<ApiResult<ChangeSet>>;
  /** Predicts the server's result. Applied on top of that result, it must change nothing. */
  applyToDraft(
    draft: HomeDraft,
    write: WriteOf<Type>,
    context: WriteContext,
  ): void;
}

/** Returns the openapi-fetch parameters of a write, with `path` after the home id. */
export function createParams<Path extends object>(
  request: Pick<RequestContext, 'homeId' | 'idempotencyKey'>,
  path: Path,
): { path: Path & { homeId: string }; header: { 'Idempotency-Key': string } } {
  return {
    path: { ...path, homeId: request.homeId },
    header: { 'Idempotency-Key': request.idempotencyKey },
  };
}

export function getRowKey({ collection, id }: RowReference): string {
  return `${collection}/${id}`;
}
