import { useLocales } from 'expo-localization';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { createFormResolver } from '../utils/createFormResolver';
import { getToday } from '../utils/dates';
import { getInitialValues, toSessionDetails, validateDetailsValues } from '../utils/sessionDetails';

const FALLBACK_CURRENCY = 'USD';

/**
 * @typedef {object} SessionDetailsForm
 * @property {import('react-hook-form').UseFormReturn} form
 * @property {import('../utils/sessionDetails').DetailsContext} context
 * @property {import('react').RefObject<import('react-native').ScrollView>} scrollRef
 * @property {(onValid: (details: object) => void) => Promise<void>} submitDetails
 */

/**
 * The state behind `SessionDetailsFields`.
 * @param {Pick<import('../utils/sessionDetails').DetailsContext, 'sessions' | 'session'>} options
 * @returns {SessionDetailsForm}
 */
export function useSessionDetailsForm({ sessions, session }) {
  const [locale] = useLocales();
  const context = {
    sessions,
    session,
    today: getToday(),
    localeCurrency: locale.currencyCode ?? FALLBACK_CURRENCY,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
  };
  const form = useForm({
    defaultValues: getInitialValues(context),
    resolver: createFormResolver((values) => validateDetailsValues(values, context)),
  });
  const scrollRef = useRef(null);

  // A text field with an error takes the focus. These two, at the top of the form, cannot.
  function revealErrors({ visitDate, isHealing }) {
    if (visitDate || isHealing) scrollRef.current?.scrollTo({ y: 0 });
  }

  const submitDetails = (onValid) =>
    form.handleSubmit((values) => onValid(toSessionDetails(values, context)), revealErrors)();
  return { form, context, scrollRef, submitDetails };
}
