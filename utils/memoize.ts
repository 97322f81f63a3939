/** Caches every result of `compute` for the life of the runtime. */
export function memoizeByArguments<Arguments extends (string | number)[], Result>(
  compute: (...values: Arguments) => Result,
): (...values: Arguments) => Result {
  const results = new Map<string, Result>();
  return (...values) => {
    const key = values.join(' ');
    const result = results.get(key) ?? compute(...values);
    results.set(key, result);
    return result;
  };
}
