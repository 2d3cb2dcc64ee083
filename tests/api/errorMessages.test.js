import { ApiError } from '../../src/api/ApiError';
import { getErrorMessage } from '../../src/utils/errorMessages';

test('a refusal is shown in the server’s words', () => {
  const error = new ApiError({ status: 409, code: 'email_taken', message: 'That email is taken.' });

  expect(getErrorMessage(error)).toBe('That email is taken.');
});

test.each([
  [
    new ApiError({ status: 400, code: 'invalid_entry', message: 'hash must be 00' }),
    'Fadeline couldn’t accept this change.',
  ],
  [
    new ApiError({ status: 502, code: 'invalid_response', message: 'GET /me got status 502' }),
    'Fadeline is having trouble right now. Please try again shortly.',
  ],
  [new TypeError('x is not a function'), 'Something went wrong. Please try again.'],
  [undefined, 'Something went wrong. Please try again.'],
])('the technical message of %s is not shown', (error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});
