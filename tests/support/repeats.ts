/** The values that occur again, so that a failing test names them. */
export const repeats = (values: string[]): string[] =>
  values.filter((value, index) => values.indexOf(value) !== index)
