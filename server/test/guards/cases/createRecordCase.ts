import { getOppositeRole } from '@eight-bells/contract/core/roles';

/** A case for a route on the record that `fixtures[seederName]` creates. `allowedRole` is a role or `either`. */
export function createRecordCase(seederName, allowedRole, buildInput = () => ({})) {
  return async (fixtures) => {
    const record = await fixtures[seederName]();
    const callers =
      allowedRole === 'either'
        ? { owner: record.family }
        : { owner: record[allowedRole], counterpart: record[getOppositeRole(allowedRole)] };
    return { ...callers, params: { id: record.id }, ...(await buildInput(record, fixtures)) };
  };
}
