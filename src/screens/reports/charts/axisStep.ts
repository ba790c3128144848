/** The smallest round, whole step of which `steps` reach `highest`. */
export function axisStep(highest: number, steps: number): number {
  const exact = Math.max(1, highest / steps);
  const magnitude = 10 ** Math.floor(Math.log10(exact));
  const unit = Math.max(1, magnitude / 2);
  return Math.ceil(exact / unit) * unit;
}
