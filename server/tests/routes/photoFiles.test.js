import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { beforeEach, describe, it } from 'node:test';

import sharp from 'sharp';

import { renderTattooPhoto } from '../../dev/demo/renderTattooPhoto.js';
import { assertRefusal, registerClient } from '../support/client.js';
import { createFlatPhoto } from '../support/flatPhoto.js';
import { setUpServer } from '../support/servers.js';
import { TattooDriver } from '../support/TattooDriver.js';

const MAX_BYTE_COUNT = 15 * 1024 * 1024;
const DAMAGED_MESSAGE = 'This photo is damaged or incomplete. Take it again, or choose another.';
const jpegBytes = await createFlatPhoto();

/** Rewrites the size in the frame header, which is all that the pixel limit reads. */
function declareJpegSize(width, height) {
  const bytes = Buffer.from(jpegBytes);
  const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

describe('/media file handling', () => {
  const server = setUpServer();
  let tattoo;
  beforeEach(async () => {
    tattoo = await TattooDriver.create(await registerClient(server));
  });

  const uploadBytes = async (bytes) => tattoo.putPhoto(await tattoo.addSession({ bytes }));

  async function getThumbnail(bytes) {
    const [baseline] = await tattoo.uploadSessions({ bytes });
    const { body } = await tattoo.getPhoto(baseline, '?size=thumbnail').expect(200);
    return { ...(await sharp(body).metadata()), byteCount: body.length };
  }

  /** Starts an upload without ending it. */
  function openUpload({ state }, { token = tattoo.client.token, headers } = {}) {
    const request = createRequest(`${server.url}/media/${state.photoKey}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'image/jpeg', ...headers },
    });
    request.on('error', () => {}).flushHeaders();
    return request;
  }

  async function readRefusal(request) {
    const [response] = await once(request, 'response');
    const body = await json(response);
    request.destroy();
    return { status: response.statusCode, body };
  }

  for (const [name, createBytes, message] of [
    ['an empty body', () => Buffer.alloc(0), 'This photo is empty. Take it again.'],
    [
      'a PNG',
      () => sharp(jpegBytes).png().toBuffer(),
      'This photo is a PNG file. Choose a JPEG, or take it again.',
    ],
    [
      'a HEIC',
      () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
      'This photo is a HEIC file. Choose a JPEG, or take it again.',
    ],
    [
      'text',
      () => Buffer.from('<html></html>'),
      'This file isn’t a JPEG photo. Choose a JPEG, or take it again.',
    ],
    ['a JPEG cut in its header', () => jpegBytes.subarray(0, 40), DAMAGED_MESSAGE],
    ['a JPEG cut in its pixels', () => jpegBytes.subarray(0, -400), DAMAGED_MESSAGE],
  ]) {
    it(`names the cause when the upload is ${name}`, async () => {
      await assertRefusal(uploadBytes(await createBytes()), 400, 'invalid_photo', message);
    });
  }

  it('measures a replacement for a refused photo', async () => {
    const baseline = await tattoo.addSession({ bytes: Buffer.from('text') });
    await tattoo.putPhoto(baseline).expect(400);

    await tattoo.putPhoto(await tattoo.replacePhoto(baseline)).expect(204);

    assert.deepEqual(await tattoo.waitForFades(), [0]);
  });

  it('refuses more than 50 megapixels from the header alone', async () => {
    const message = 'This photo is over 50 megapixels. Choose a smaller one.';

    await assertRefusal(
      uploadBytes(declareJpegSize(10_000, 5001)),
      413,
      'photo_too_large',
      message,
    );
  });

  it('accepts exactly 15 MB', async () => {
    assert.equal((await uploadBytes(Buffer.concat([jpegBytes], MAX_BYTE_COUNT))).status, 204);
  });

  it('refuses a declared length over 15 MB before the body arrives', async () => {
    const headers = { 'Content-Length': MAX_BYTE_COUNT + 1 };
    const request = openUpload(await tattoo.addSession(), { headers });

    const message = 'This photo is over 15 MB. Choose a smaller one.';
    await assertRefusal(readRefusal(request), 413, 'photo_too_large', message);
  });

  it('refuses a chunked upload as soon as it passes 15 MB', async () => {
    const request = openUpload(await tattoo.addSession());

    request.write(Buffer.alloc(MAX_BYTE_COUNT + 1));

    await assertRefusal(readRefusal(request), 413, 'photo_too_large');
  });

  it('checks ownership before the body arrives', async () => {
    const { token } = await registerClient(server);

    const request = openUpload(await tattoo.addSession(), { token });

    await assertRefusal(readRefusal(request), 404, 'not_found');
  });

  it('stores a photo while earlier attempts are stalled', async (context) => {
    const baseline = await tattoo.addSession();
    const stalledRequests = Array.from({ length: 20 }, () => openUpload(baseline));
    for (const request of stalledRequests) request.write(baseline.bytes.subarray(0, 100));
    context.after(() => stalledRequests.forEach((request) => request.destroy()));

    await tattoo.putPhoto(baseline).expect(204);
  });

  it('makes a 450x600 thumbnail of at most a tenth of the bytes', async () => {
    const { bytes } = await renderTattooPhoto({
      design: 'peony',
      skinType: 2,
      fadePct: 0,
      seed: 1,
    });

    const { width, height, byteCount } = await getThumbnail(bytes);

    assert.deepEqual([width, height], [450, 600]);
    assert.ok(byteCount <= bytes.length / 10, `${byteCount} bytes for a photo of ${bytes.length}`);
  });

  it('turns the thumbnail upright and drops its metadata', async () => {
    const bytes = await sharp(jpegBytes).withMetadata({ orientation: 6 }).toBuffer();

    const { width, height, exif } = await getThumbnail(bytes);

    assert.deepEqual([width, height, exif], [320, 240, undefined]);
  });

  for (const colorSpace of ['cmyk', 'b-w']) {
    it(`makes a thumbnail of a ${colorSpace} JPEG`, async () => {
      const bytes = await sharp(jpegBytes).toColourspace(colorSpace).toBuffer();

      assert.equal((await getThumbnail(bytes)).width, 240);
    });
  }

  it('lets only the owner’s device cache a photo, without revalidation', async () => {
    const [baseline] = await tattoo.uploadSessions({});

    await tattoo
      .getPhoto(baseline)
      .expect('Cache-Control', 'private, max-age=31536000, immutable')
      .expect('Vary', /Authorization/);
  });

  it('forbids caching a photo when the request does', async () => {
    const [baseline] = await tattoo.uploadSessions({});

    await tattoo
      .getPhoto(baseline)
      .set('Cache-Control', 'no-cache, no-store')
      .expect(200)
      .expect('Cache-Control', 'no-store');
  });

  it('does not let a device cache the absence of a photo', async () => {
    await tattoo
      .getPhoto(await tattoo.addSession())
      .expect(404)
      .expect('Cache-Control', 'no-store');
  });
});
