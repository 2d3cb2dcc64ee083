import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * The position in a fixed list of steps. Android's back button goes back one step, and from the
 * first step it reaches the navigator.
 * @param {string[]} steps
 * @returns {{step: string, setStep: (step: string) => void, goToPreviousStep?: () => void}}
 */
export function useCaptureSteps(steps) {
  const [step, setStep] = useState(steps[0]);
  const previousStep = steps[steps.indexOf(step) - 1];

  useEffect(() => {
    if (!previousStep || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(previousStep);
      return true;
    });
    return () => subscription.remove();
  }, [previousStep]);

  return { step, setStep, goToPreviousStep: previousStep && (() => setStep(previousStep)) };
}
