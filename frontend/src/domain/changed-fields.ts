import { isDeepEqual } from './equality';

/**
 * Returns the fields of `edited` that differ from `original`, or null if none does. When one field
 * of a group differs, the whole group is returned, because the server replaces it as a unit.
 */
export function getChangedFields<Fields extends object>(
  original: { [Name in keyof NoInfer<Fields>]?: unknown },
  edited: Fields,
  groups: readonly (readonly (keyof NoInfer<Fields>)[])[] = [],
): Partial<Fields> | null {
  const changedNames = (Object.keys(edited) as (keyof Fields)[])
    .filter((name) => !isDeepEqual(original[name], edited[name]))
    .flatMap((name) => groups.find((group) => group.includes(name)) ?? [name]);
  if (changedNames.length === 0) return null;
  return Object.fromEntries(
    changedNames.map((name) => [name, edited[name]]),
  ) as Partial<Fields>;
}
