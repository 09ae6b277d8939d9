import type { ListOptions } from '../../../api/storage';

export type SortName = 'nameAscending' | 'nameDescending' | 'newest' | 'oldest';

/** The platform cannot sort by size. */
export const SORT_OPTIONS: Record<SortName, { label: string; sortBy: ListOptions['sortBy'] }> = {
  nameAscending: { label: 'Name, A to Z', sortBy: { column: 'name', order: 'asc' } },
  nameDescending: { label: 'Name, Z to A', sortBy: { column: 'name', order: 'desc' } },
  newest: { label: 'Newest first', sortBy: { column: 'updated_at', order: 'desc' } },
  oldest: { label: 'Oldest first', sortBy: { column: 'updated_at', order: 'asc' } },
};
