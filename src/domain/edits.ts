/** A form's values when it opened and when it was saved. A sync can change the record between. */
export interface Edit<Fields> {
  initial: Fields;
  edited: Fields;
}

/** Saving only these fields keeps a form from overwriting the others with stale values. */
export function getChangedFields<Fields extends object>({
  initial,
  edited,
}: Edit<Fields>): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function hasChanges<Fields extends object>(edit: Edit<Fields>): boolean {
  return Object.keys(getChangedFields(edit)).length > 0;
}
