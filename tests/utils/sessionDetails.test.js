import { pickChangedFields } from '../../src/utils/pickChangedFields';
import {
  getInitialValues,
  toSessionDetails,
  validateDetailsValues,
} from '../../src/utils/sessionDetails';
import { getInsertionAdjustment, getRemovalAdjustment } from '../../src/utils/treatmentCounts';

const createSession = (id, visitDate, fields) => ({
  id,
  visitDate,
  isBaseline: false,
  note: '',
  laserNote: '',
  treatmentCount: 1,
  isHealing: false,
  cost: null,
  ...fields,
});

const baseline = createSession('a', '2026-01-10', { isBaseline: true, treatmentCount: 0 });
const healing = createSession('b', '2026-03-10', {
  isHealing: true,
  laserNote: '1064 nm',
  cost: { amountMinor: 12050, currency: 'EUR' },
});
const latest = createSession('c', '2026-06-10', { treatmentCount: 2 });
const sessions = [baseline, healing, latest];
const context = { sessions, today: '2026-09-01', localeCurrency: 'CHF', decimalSeparator: ',' };
const createValues = (changes) => ({ ...getInitialValues(context), ...changes });

describe('getInitialValues', () => {
  it('carries over the last laser settings and currency, and not the price', () => {
    expect(getInitialValues(context)).toMatchObject({
      laserNote: '1064 nm',
      currency: 'EUR',
      price: '',
    });
  });

  it('uses the phone’s currency before any price was entered', () => {
    expect(getInitialValues({ ...context, sessions: [baseline] }).currency).toBe('CHF');
  });

  it.each(sessions)('gives values that change nothing in session $id', (session) => {
    const editContext = { ...context, session };
    const details = toSessionDetails(getInitialValues(editContext), editContext);
    expect(pickChangedFields(session, details)).toEqual({});
  });
});

describe('toSessionDetails', () => {
  it.each([
    ['2026-09-01', 'a healed photo', 1],
    ['2026-04-20', 'a healing photo', 0],
  ])('on %s, after %s, defaults to %d treatments', (visitDate, _description, expectedCount) => {
    expect(toSessionDetails(createValues({ visitDate }), context).treatmentCount).toBe(
      expectedCount,
    );
  });

  it('stores the price in minor units', () => {
    const { cost } = toSessionDetails(createValues({ price: '1.200,50' }), context);
    expect(cost).toEqual({ amountMinor: 120050, currency: 'EUR' });
  });
});

describe('validateDetailsValues', () => {
  it('accepts a new photo that is older than the baseline', () => {
    expect(validateDetailsValues(createValues({ visitDate: '2025-12-01' }), context)).toEqual({});
  });

  it('refuses a healing photo as the replacement baseline', () => {
    const values = createValues({ visitDate: '2025-12-01', isHealing: true });
    expect(validateDetailsValues(values, context)).toEqual({
      isHealing: 'Your first photo needs to show healed skin.',
    });
  });

  it('refuses to move an existing session before the baseline', () => {
    const values = createValues({ visitDate: '2025-12-01' });
    expect(validateDetailsValues(values, { ...context, session: latest })).toEqual({
      visitDate: 'The visit date can’t be before your first photo.',
    });
  });

  it('reports an oversized amount on the price field', () => {
    expect(validateDetailsValues(createValues({ price: '9'.repeat(30) }), context)).toEqual({
      price: 'Enter a valid price.',
    });
  });
});

describe('getInsertionAdjustment', () => {
  it('subtracts the inserted treatments from the next session', () => {
    const adjustment = getInsertionAdjustment(sessions, {
      visitDate: '2026-04-20',
      treatmentCount: 1,
    });
    expect(adjustment).toEqual({ session: latest, treatmentCount: 1 });
  });

  it.each([
    ['a check-in', { visitDate: '2026-04-20', treatmentCount: 0 }],
    ['a session on the day of the last one', { visitDate: '2026-06-10', treatmentCount: 1 }],
  ])('proposes nothing for %s', (_description, newSession) => {
    expect(getInsertionAdjustment(sessions, newSession)).toBeNull();
  });
});

describe('getRemovalAdjustment', () => {
  it('adds the removed treatments to the next session', () => {
    expect(getRemovalAdjustment(sessions, healing)).toEqual({ session: latest, treatmentCount: 3 });
  });

  it('proposes nothing for the last session', () => {
    expect(getRemovalAdjustment(sessions, latest)).toBeNull();
  });
});
