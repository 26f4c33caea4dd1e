/** Caches `compute(object)` while the object lives. Cheaper per entry than `weakMapMemoize`. */
export const memoizeByObject = compute => {
  const resultByObject = new WeakMap();
  return object => {
    let result = resultByObject.get(object);
    if (result === undefined) {
      result = compute(object);
      resultByObject.set(object, result);
    }
    return result;
  };
};
