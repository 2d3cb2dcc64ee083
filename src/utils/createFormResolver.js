/**
 * Adapts a domain validator to react-hook-form.
 * @param {(values: object) => import('../../domain/validation').FieldErrors} validateValues
 * @returns {import('react-hook-form').Resolver}
 */
export function createFormResolver(validateValues) {
  return (values) => {
    const errors = Object.entries(validateValues(values))
      .filter(([, message]) => message)
      .map(([field, message]) => [field, { type: 'validate', message }]);
    return { values: errors.length > 0 ? {} : values, errors: Object.fromEntries(errors) };
  };
}
