import type { RowLayout } from '../../core/extraction/source';

/** How much weight each value has gathered. */
export class Tally<Value> {
  readonly weights = new Map<Value, number>();
  total = 0;

  add(value: Value, weight = 1): void {
    this.weights.set(value, (this.weights.get(value) ?? 0) + weight);
    this.total += weight;
  }

  commonest(): Value | undefined {
    let best: [Value, number] | undefined;
    for (const entry of this.weights) {
      if (!best || entry[1] > best[1]) {
        best = entry;
      }
    }
    return best?.[0];
  }
}

/** The value that the given share of all values lies below. */
export const quantile = (values: number[], share: number): number =>
  Float64Array.from(values).sort()[Math.min(values.length - 1, Math.floor(values.length * share))] ?? 0;

export const roundTo = (value: number, stepsPerUnit: number): number => Math.round(value * stepsPerUnit) / stepsPerUnit;

type Measures = Pick<RowLayout, 'indent' | 'slack' | 'gap' | 'size'>;

/** Rounds a row's measures and leaves out those that have their plain value. */
export const tidyMeasures = ({ indent = 0, slack = 0, gap = 0, size = 1 }: Measures): Measures => ({
  ...(Math.abs(indent) >= 0.15 && { indent: roundTo(indent, 10) }),
  ...(slack >= 0.15 && { slack: roundTo(slack, 10) }),
  ...(gap >= 0.1 && { gap: roundTo(gap, 10) }),
  ...(Math.abs(size - 1) >= 0.04 && { size: roundTo(size, 20) }),
});
