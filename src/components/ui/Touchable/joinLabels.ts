/** Builds one accessibility label from the texts that a control shows. */
export function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}
