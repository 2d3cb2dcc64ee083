const isObject = (value) => typeof value === 'object' && value !== null;

/**
 * @template Value
 * @param {unknown} previous
 * @param {Value} next JSON data.
 * @returns {Value} Equal to `next`, but reusing each part of `previous` that has not changed, so
 *   that components can compare by identity. Array elements are matched by `id`.
 */
export function shareStructure(previous, next) {
  if (previous === next || !isObject(previous) || !isObject(next)) return next;

  let shared;
  if (Array.isArray(next)) {
    const previousById = new Map(Object.values(previous).map((item) => [item?.id, item]));
    shared = next.map((item) => shareStructure(previousById.get(item?.id), item));
  } else {
    shared = Object.fromEntries(
      Object.entries(next).map(([key, value]) => [key, shareStructure(previous[key], value)]),
    );
  }
  const keys = Object.keys(shared);
  const isUnchanged =
    keys.length === Object.keys(previous).length &&
    keys.every((key) => shared[key] === previous[key]);
  return isUnchanged ? previous : shared;
}
