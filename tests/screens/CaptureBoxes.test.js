import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { MeasurementBox } from '../../src/components/MeasurementBox';
import { findBoxes, layOutFrame, reachDetails, renderCapture } from '../support/renderCapture';
import { pressControl } from '../support/userActions';

jest.mock('../../src/components/MeasurementBox', () => {
  const actual = jest.requireActual('../../src/components/MeasurementBox');
  return { ...actual, MeasurementBox: jest.fn(actual.MeasurementBox) };
});

describe('the boxes', () => {
  const getBoxText = (label) => screen.getByLabelText(label).props['aria-valuetext'];
  const applyAction = (label, actionName) =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });

  async function renderBoxes(options) {
    const app = await renderCapture(options);
    await pressControl('Take photo');
    await findBoxes();
    await act(async () => layOutFrame(300, 400));
    return app;
  }

  it('start at the baseline’s positions', async () => {
    await renderBoxes();
    expect(getBoxText('Ink box')).toBe('33% from the left, 38% from the top, 33% wide, 25% tall');
  });

  it('follow a drag of 30 frames with no render, and render once at its end', async () => {
    await renderBoxes();
    const { onBegin, onUpdate, onEnd } = getByGestureTestId('box-drag').handlers;
    MeasurementBox.mockClear();
    onBegin({ x: 170, y: 220 });
    for (let frame = 1; frame <= 30; frame++) {
      await act(async () => onUpdate({ translationX: 0, translationY: (-frame * 50) / 30 }));
    }
    await waitFor(() => expect(getAnimatedStyle(screen.getByLabelText('Ink box')).top).toBe('25%'));
    expect(MeasurementBox).toHaveBeenCalledTimes(0);

    await act(async () => onEnd({}));
    expect(MeasurementBox.mock.calls.map(([{ rectName }]) => rectName)).toEqual([
      'inkRect',
      'skinRect',
    ]);
    expect(getBoxText('Ink box')).toBe('33% from the left, 25% from the top, 33% wide, 25% tall');
  });

  it('move and resize with screen reader actions', async () => {
    await renderBoxes();
    applyAction('Skin box', 'moveLeft');
    applyAction('Skin box', 'widen');
    expect(getBoxText('Skin box')).toBe('29% from the left, 75% from the top, 37% wide, 13% tall');
  });

  it('can’t be kept while they overlap', async () => {
    await renderBoxes();
    for (let step = 0; step < 4; step++) applyAction('Skin box', 'moveUp');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Move the boxes apart so they don’t overlap.',
    );
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('save the flipped photo after a flip', async () => {
    const { server } = await renderBoxes();
    await pressControl('Flip photo');
    await pressControl('Continue');
    await pressControl('Save photo');
    await waitFor(() => expect(server.rows.photos).toHaveLength(2));
    expect(Buffer.from(server.rows.photos[1].bytes).toString('latin1')).toContain('cache/2.jpg');
  });
});

describe('the on-device check', () => {
  const BARE_SKIN = { sessions: [], phone: { scene: { skinL: 70, inkL: 70 } } };

  it('offers a retake when the baseline shows no ink', async () => {
    await renderCapture(BARE_SKIN);
    await pressControl('Take photo');
    await pressControl('Continue');
    expect(await screen.findByText(/too faint/)).toBeOnTheScreen();
    await pressControl('Retake photo');
    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('lets the user keep the photo anyway', async () => {
    await renderCapture(BARE_SKIN);
    await pressControl('Take photo');
    await pressControl('Continue');
    await pressControl('Keep it anyway');
    expect(screen.getByLabelText('Step 3 of 3: Details')).toBeOnTheScreen();
  });

  it('does not block the capture when it fails', async () => {
    const { adapters } = await renderCapture(BARE_SKIN);
    adapters.photoProcessing.readPixels.mockRejectedValue(new Error('Out of memory'));
    await reachDetails();
    expect(screen.getByLabelText('Step 3 of 3: Details')).toBeOnTheScreen();
  });
});
