import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '../support/renderApp';
import { expectText, fillFields, pressControl } from '../support/userActions';

const chooseOption = (name) => pressControl(name, 'radio');
const typeName = (name) => fillFields({ Name: name });

const renderNewForm = () => renderApp({ route: () => ['TattooForm', {}] });
const renderEditForm = (tattoo = {}) =>
  renderApp({
    account: { tattoos: [tattoo] },
    route: ({ tattoos }) => ['TattooForm', { tattooId: tattoos[0].id }],
  });

async function fillRequiredFields(name = 'Anchor') {
  await typeName(name);
  await chooseOption('Forearm, hand, lower leg or foot');
  await chooseOption('Type II. Usually burns');
}

async function saveNewTattoo(server) {
  await pressControl('Save and add photo');
  await waitFor(() => expect(server.rows.tattoos).toHaveLength(1));
  return server.rows.tattoos[0];
}

describe('a new tattoo', () => {
  test('acceptance check 2: skin II on a distal limb with moderate black ink scores 11, "9–14"', async () => {
    await renderNewForm();
    await chooseOption('Type II. Usually burns');
    await chooseOption('Forearm, hand, lower leg or foot');
    await chooseOption('Black only');
    await chooseOption(/^Moderate/);
    await chooseOption(/^No scarring/);
    await chooseOption(/^One tattoo/);
    expect(screen.getByText('Score 11')).toBeOnTheScreen();
    expect(screen.getByText('9–14 sessions')).toBeOnTheScreen();
  });

  test('updates the range as a choice changes', async () => {
    await renderNewForm();
    await fillRequiredFields();
    await chooseOption(/^Two layers/);
    expect(screen.getByText('11–16 sessions')).toBeOnTheScreen();
  });

  test('shows no score until the location and skin type are chosen', async () => {
    await renderNewForm();
    await chooseOption('Head or neck');
    expect(screen.getByText(/^Choose your skin type to see/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Score/)).toBeNull();
  });

  test('hides the estimate while the keyboard is open', async () => {
    await renderNewForm();
    await fillRequiredFields();
    const endCoordinates = { screenX: 0, screenY: 300, width: 320, height: 268 };
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
    expect(screen.queryByText('Score 11')).toBeNull();
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide'));
    expect(screen.getByText('Score 11')).toBeOnTheScreen();
  });

  test('names each missing field on submit', async () => {
    await renderNewForm();
    await pressControl('Save and add photo');
    await expectText('Give your tattoo a name.');
    expect(screen.getByText('Choose where the tattoo is.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your skin type.')).toBeOnTheScreen();
  });

  test('refuses a name of 41 characters', async () => {
    await renderNewForm();
    await fillRequiredFields('x'.repeat(41));
    await pressControl('Save and add photo');
    await expectText('Use 40 characters or fewer.');
  });

  test('defaults to full removal with no earlier treatments', async () => {
    const { server } = await renderNewForm();
    await fillRequiredFields(' Anchor ');
    expect(await saveNewTattoo(server)).toMatchObject({
      name: 'Anchor',
      goalFadePct: 95,
      priorTreatmentCount: 0,
    });
  });

  test('is replaced by the baseline capture once saved', async () => {
    const { server, navigation } = await renderNewForm();
    await fillRequiredFields();
    const { id } = await saveNewTattoo(server);
    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Capture', params: { tattooId: id } },
    ]);
  });

  test('saves a cover-up goal adjusted from 70% to 65%', async () => {
    const { server } = await renderNewForm();
    await fillRequiredFields();
    await chooseOption(/^Fade for a cover-up/);
    await pressControl('Fade goal: decrease');
    expect((await saveNewTattoo(server)).goalFadePct).toBe(65);
  });

  test('saves two earlier treatments', async () => {
    const { server } = await renderNewForm();
    await fillRequiredFields();
    await pressControl('Earlier treatments: increase');
    await pressControl('Earlier treatments: increase');
    expect((await saveNewTattoo(server)).priorTreatmentCount).toBe(2);
  });

  test('opens the Paywall and keeps the form when the subscription lapsed meanwhile', async () => {
    const { server, adapters, navigation } = await renderApp({
      account: { isPro: true, tattoos: [{}] },
      route: () => ['TattooForm', {}],
    });
    await fillRequiredFields();
    server.rows.users[0].proExpiresAt = '2025-01-01T12:00:00.000Z';
    await act(async () => adapters.connectivity.enterForeground());
    await pressControl('Save and add photo');

    expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual([
      'Tabs',
      'TattooForm',
      'Paywall',
    ]);
  });

  test('asks before discarding typed text', async () => {
    await renderNewForm();
    await typeName('Anchor');
    await pressControl('Back');
    await expectText('Discard your changes?');
  });
});

describe('an edit', () => {
  test('keeps a field that another device changed while the form was open', async () => {
    const { server, adapters } = await renderEditForm();
    const [row] = server.rows.tattoos;
    Object.assign(row, { skinType: 5, revision: row.revision + 1 });
    await act(async () => adapters.connectivity.enterForeground());

    await typeName('Rose');
    await pressControl('Save changes');
    await waitFor(() => expect(server.rows.tattoos).toMatchObject([{ name: 'Rose', skinType: 5 }]));
  });

  test('keeps an adjusted goal when the cover-up option is pressed again', async () => {
    await renderEditForm({ goalFadePct: 60 });
    await chooseOption(/^Fade for a cover-up/);
    expect(screen.getByText('60%')).toBeOnTheScreen();
  });

  test('shows on the list at once while offline', async () => {
    const { adapters } = await renderEditForm();
    await act(async () => adapters.connectivity.setOnline(false));
    await typeName('Rose');
    await pressControl('Save changes');
    expect(
      await screen.findByRole('button', { name: 'Rose, 0 sessions, Waiting to sync' }),
    ).toBeOnTheScreen();
  });
});
