/** Returns `compute` with its result cached for as long as the object argument is alive. */
export function memoizeByReference(compute) {
  const resultsByArgument = new WeakMap();

  return (argument) => {
    if (!resultsByArgument.has(argument)) resultsByArgument.set(argument, compute(argument));
    return resultsByArgument.get(argument);
  };
}
