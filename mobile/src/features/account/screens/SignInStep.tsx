import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { z } from 'zod';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { useSubmit } from '../../../components/form/use-submit';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { space } from '../../../theme';

interface SignInStepProps {
  title: string;
  help: string;
  schema: z.ZodType<string, string>;
  initial?: string;
  field: Omit<TextFieldProps, 'name'>;
  submitLabel: string;
  onSubmit: (answer: string) => Promise<void>;
  children?: ReactNode;
}

const SHAKE = [-10, 10, -6, 6, 0];

/** One question of the sign-in. A refused answer shakes it and says why. */
export function SignInStep({
  title,
  help,
  schema,
  initial = '',
  field,
  submitLabel,
  onSubmit,
  children,
}: SignInStepProps): ReactNode {
  const offset = useSharedValue(0);
  const shaken = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const form = useSchemaForm(z.object({ answer: schema }), { answer: initial });
  const { submit, failure } = useSubmit(
    form,
    ({ answer }) => onSubmit(answer),
    () => offset.set(withSequence(...SHAKE.map(x => withTiming(x, { duration: 55 })))),
  );

  return (
    <FormProvider {...form}>
      <Animated.View style={[styles.step, shaken]}>
        <Text role="heading" variant="entry">
          {title}
        </Text>
        <Text variant="field" color="body">
          {help}
        </Text>
        <TextField
          name="answer"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
          {...field}
        />
        {failure && <Notice tone="danger" message={failure} />}
        <Button label={submitLabel} busy={form.formState.isSubmitting} onPress={submit} />
        <View>{children}</View>
      </Animated.View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ step: { gap: space.l } });
