import { useState } from 'react';

interface FilterState<Filter> {
  filter: Filter;
  updateFilter: (changes: Partial<Filter>) => void;
  /** Undefined while no criterion is set. */
  clearFilter: (() => void) | undefined;
}

/** Holds a list's filter, in which every criterion is optional. */
export function useFilter<Filter extends object>(
  initialFilter: Partial<Filter> = {},
): FilterState<Partial<Filter>> {
  const [filter, setFilter] = useState(initialFilter);
  return {
    filter,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    clearFilter: Object.values(filter).some(Boolean) ? () => setFilter({}) : undefined,
  };
}
