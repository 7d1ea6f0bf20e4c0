const isContainer = (value) => typeof value === 'object' && value !== null;

/** Every value nested in `root`, including objects and arrays, with its dot-separated path. */
export function listFields(root, prefix = '') {
  if (!isContainer(root)) return [];
  return Object.entries(root)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [{ path: prefix + key, value }, ...listFields(value, `${prefix}${key}.`)]);
}

/** A copy of `root` with `value` at the dot-separated `path`. */
export function replaceField(root, path, value) {
  const [key, ...remainingKeys] = path.split('.');
  const copy = Array.isArray(root) ? [...root] : { ...root };
  copy[key] = remainingKeys.length > 0 ? replaceField(root[key], remainingKeys.join('.'), value) : value;
  return copy;
}
