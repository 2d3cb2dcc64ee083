import Camera from 'lucide-react-native/icons/camera';
import Tag from 'lucide-react-native/icons/tag';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { validateTattoo } from '../../../domain/validation';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { RemovedItemScreen } from '../../components/RemovedItemScreen';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useHaptics } from '../../hooks/useHaptics';
import { useTattoo } from '../../hooks/useTattoo';
import { useTattooList } from '../../hooks/useTattooList';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../theme';
import { createFormResolver } from '../../utils/createFormResolver';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { AttributePicker } from './AttributePicker';
import { EstimateSummary } from './EstimateSummary';
import { getInitialValues } from './formValues';
import { PlanFields } from './PlanFields';

const QUESTIONS = [
  { attribute: 'location', title: 'Where is it?' },
  {
    attribute: 'skinType',
    title: 'Your skin type',
    description: 'Pick the closest match to your untanned skin and how it takes the sun.',
  },
  { attribute: 'inkAmount', title: 'How much ink?' },
  { attribute: 'colors', title: 'Which colors?' },
  { attribute: 'scarring', title: 'Any scarring?' },
  { attribute: 'layering', title: 'Is there a tattoo underneath?' },
];

const resolver = createFormResolver(validateTattoo);

/**
 * Adds a tattoo, or edits the one that `route.params.tattooId` names.
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps<object>} props
 */
export function TattooFormScreen({ navigation, route }) {
  const tattooId = route.params?.tattooId;
  const tattoo = useTattoo(tattooId);
  if (tattooId && !tattoo) return <RemovedItemScreen itemName="tattoo" />;
  return <TattooForm tattoo={tattoo} navigation={navigation} />;
}

function TattooForm({ tattoo, navigation }) {
  const { createTattoo, updateTattoo } = useActions();
  const { canAddTattoo } = useTattooList();
  const { playSuccess, playError } = useHaptics();
  const [initialValues] = useState(() => getInitialValues(tattoo));
  const { control, handleSubmit, formState } = useForm({ defaultValues: initialValues, resolver });
  const isSavedRef = useRef(false);
  const scrollRef = useRef(null);
  const offsetsRef = useRef({ name: 0 });

  async function saveNewTattoo(fields) {
    const tattooId = await createTattoo(fields);
    isSavedRef.current = true;
    navigation.replace('Capture', { tattooId });
  }

  async function saveChanges(fields) {
    // Comparing with the initial values keeps what another device has changed since.
    const changes = pickChangedFields(initialValues, fields);
    if (Object.keys(changes).length > 0) {
      await updateTattoo(tattoo.id, changes);
      showToast('Changes saved');
    }
    isSavedRef.current = true;
    navigation.goBack();
  }

  const save = useAsyncTask(async (values) => {
    // The subscription can lapse, or another device can add a tattoo, while the form is open.
    if (!tattoo && !canAddTattoo) {
      navigation.navigate('Paywall', { feature: 'tattoos' });
      return;
    }
    const fields = { ...values, name: values.name.trim() };
    await (tattoo ? saveChanges(fields) : saveNewTattoo(fields));
    playSuccess();
  });

  function scrollToFirstError(errors) {
    playError();
    const offsets = Object.keys(errors).map((field) => offsetsRef.current[field] ?? Infinity);
    const offset = Math.min(...offsets);
    if (offset === Infinity) scrollRef.current.scrollToEnd();
    else scrollRef.current.scrollTo({ y: Math.max(0, offset - spacing.md) });
  }

  function submitForm() {
    Keyboard.dismiss();
    return handleSubmit(save.runTask, scrollToFirstError)();
  }

  const footer = (
    <>
      <EstimateSummary control={control} />
      <Banner tone="error" message={save.errorMessage} />
      <Button
        label={tattoo ? 'Save changes' : 'Save and add photo'}
        icon={tattoo ? undefined : Camera}
        isLoading={save.isRunning}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen
      header={<StackHeader title={tattoo ? 'Edit tattoo' : 'New tattoo'} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon={Tag}
        placeholder="For example, Forearm rose"
        characterLimit={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      {QUESTIONS.map((question) => (
        <View
          key={question.attribute}
          onLayout={({ nativeEvent }) => {
            offsetsRef.current[question.attribute] = nativeEvent.layout.y;
          }}
        >
          <AttributePicker control={control} {...question} />
        </View>
      ))}
      <PlanFields control={control} />
      <DiscardGuard isActive={formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
