/** Returns the lower triangular factor of a symmetric positive definite matrix of `size` rows. */
export function factorCholesky(
  size: number,
  getEntry: (row: number, column: number) => number
): number[][] {
  const factor: number[][] = [];
  for (let row = 0; row < size; row += 1) {
    const values: number[] = [];
    factor.push(values);
    for (let column = 0; column <= row; column += 1) {
      const columnValues = factor[column];
      let sum = getEntry(row, column);
      for (let index = 0; index < column; index += 1) {
        sum -= values[index] * columnValues[index];
      }
      values.push(column === row ? Math.sqrt(sum) : sum / columnValues[column]);
    }
  }
  return factor;
}

/** Returns x such that `factor` · `factor`ᵀ · x = `values`. */
export function solveCholesky(factor: readonly number[][], values: readonly number[]): number[] {
  const solution = [...values];
  for (let row = 0; row < factor.length; row += 1) {
    for (let column = 0; column < row; column += 1) {
      solution[row] -= factor[row][column] * solution[column];
    }
    solution[row] /= factor[row][row];
  }
  for (let row = factor.length - 1; row >= 0; row -= 1) {
    for (let column = row + 1; column < factor.length; column += 1) {
      solution[row] -= factor[column][row] * solution[column];
    }
    solution[row] /= factor[row][row];
  }
  return solution;
}
