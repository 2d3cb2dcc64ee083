/**
 * @param {object} source
 * @param {string[]} fields
 * @returns {object} Those of `fields` that are defined in `source`.
 */
export function pickFields(source, fields) {
  const definedFields = fields.filter((field) => source[field] !== undefined);
  return Object.fromEntries(definedFields.map((field) => [field, source[field]]));
}
