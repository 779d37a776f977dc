/** For each expected item, its index in `actual` within a longest common subsequence, or null. */
export function matchSequences(
  expected: string[],
  actual: string[],
): (number | null)[] {
  // lengths[i][j] is the length for expected.slice(i) and actual.slice(j).
  const lengths = Array.from(
    {length: expected.length + 1},
    () => new Uint16Array(actual.length + 1),
  );
  for (let row = expected.length - 1; row >= 0; row--) {
    for (let column = actual.length - 1; column >= 0; column--) {
      lengths[row][column] =
        expected[row] === actual[column]
          ? lengths[row + 1][column + 1] + 1
          : Math.max(lengths[row + 1][column], lengths[row][column + 1]);
    }
  }

  let startColumn = 0;
  return expected.map((item, row) => {
    const column = actual.indexOf(item, startColumn);
    if (column === -1 || lengths[row][column] < lengths[row][startColumn]) {
      return null;
    }
    startColumn = column + 1;
    return column;
  });
}
