import { useProject } from '../../../hooks/useProject';
import { useServices } from '../../../services/ServicesContext';
import type { TableName } from '../../../sql/statement';
import { defineStore } from '../../../state/defineStore';

const NO_NAMES: string[] = [];
const { getStore, useSelector } = defineStore<Record<string, string[]>>({});

/** The names of the columns that are hidden in the grid of a table, kept while the app runs. */
export function useHiddenColumns({ schemaName, tableName }: TableName): [string[], (columnNames: string[]) => void] {
  const services = useServices();
  const key = JSON.stringify([useProject().ref, schemaName, tableName]);
  const hiddenNames = useSelector((state) => state[key] ?? NO_NAMES);
  return [hiddenNames, (columnNames) => getStore(services).setState({ [key]: columnNames })];
}
