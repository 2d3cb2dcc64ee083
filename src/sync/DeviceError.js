/** A failure on the device, as opposed to an `ApiError`. */
export class DeviceError extends Error {
  /**
   * @param {'storage_failed' | 'photo_missing' | 'unauthorized'} code
   * @param {string} message
   * @param {unknown} [cause]
   */
  constructor(code, message, cause) {
    super(message, { cause });
    this.name = 'DeviceError';
    this.code = code;
  }
}

/**
 * @template Result
 * @param {() => Promise<Result>} writeToDevice
 * @returns {Promise<Result>}
 * @throws {DeviceError} `storage_failed`, whatever the write threw.
 */
export async function runStorageWrite(writeToDevice) {
  try {
    return await writeToDevice();
  } catch (error) {
    throw new DeviceError('storage_failed', 'A write to device storage failed', error);
  }
}
