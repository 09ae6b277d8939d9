import { matchesSearch } from '../../format/text';
import type { Column, Table } from './schemaGraph';

export interface SearchMatch {
  table: Table;
  column?: Column;
}

/** Sorts exact names first, then names that start with `searchText`, and otherwise keeps the order. */
function rankMatches(matches: SearchMatch[], searchText: string): SearchMatch[] {
  const normalizedSearch = searchText.trim().toLowerCase();
  const getRank = ({ table, column }: SearchMatch): number => {
    const name = (column?.name ?? table.tableName).toLowerCase();
    if (name === normalizedSearch) return 0;
    return name.startsWith(normalizedSearch) ? 1 : 2;
  };
  return matches
    .map((match) => ({ match, rank: getRank(match) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ match }) => match);
}

/** An empty `searchText` matches every table and no column. One with a dot also matches `table.column`. */
export function searchSchema(
  tables: Table[],
  searchText: string,
): { tableMatches: SearchMatch[]; columnMatches: SearchMatch[] } {
  const isQualified = searchText.includes('.');
  const tableMatches = tables.filter(({ label }) => matchesSearch(searchText, label)).map((table) => ({ table }));
  const columnMatches = (searchText.trim() === '' ? [] : tables)
    .filter(({ isExternal }) => !isExternal)
    .flatMap((table) =>
      table.columns
        .filter(({ name }) => matchesSearch(searchText, isQualified ? `${table.label}.${name}` : name))
        .map((column) => ({ table, column })),
    );
  return { tableMatches: rankMatches(tableMatches, searchText), columnMatches: rankMatches(columnMatches, searchText) };
}
