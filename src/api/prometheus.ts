export interface PrometheusSample {
  name: string;
  labels: Record<string, string>;
  value: number;
}

const SAMPLE_LINE = /^(\w+)\s*(?:\{((?:[^"}]|"(?:\\.|[^"\\])*")*)\})?\s*(\S+)/;
const LABEL = /(\w+)="((?:\\.|[^"\\])*)"/g;

/** Returns the finite samples of the metrics in `names`, from Prometheus or OpenMetrics text. Label values stay escaped. */
export function parsePrometheusText(text: string, names: string[]): PrometheusSample[] {
  return text.split('\n').flatMap((line) => {
    if (!names.some((name) => line.startsWith(name))) return [];
    const [, name = '', labelText = '', valueText] = SAMPLE_LINE.exec(line) ?? [];
    const value = Number(valueText);
    if (!names.includes(name) || !Number.isFinite(value)) return [];
    const labels = Object.fromEntries([...labelText.matchAll(LABEL)].map(([, key, labelValue]) => [key, labelValue]));
    return [{ name, labels, value }];
  });
}
