import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useCountAsOpenForm } from '../../data/open-forms';
import { colors, space } from '../../theme';
import { Button } from '../ui/Button';
import { attempt } from '../ui/feedback';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { useToastsAbove } from '../ui/toast-place';
import { useBottomClearance } from '../ui/use-content-padding';
import { FlaggedFields } from './flagged-fields';
import { useDiscardGuard } from './use-discard-guard';
import { useServerWait, type WhileOpen } from './use-server-wait';
import { useSubmit } from './use-submit';

interface FormScreenProps<Typed extends FieldValues, Values> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Typed, unknown, Values>;
  submitLabel?: string;
  /** Saves, then navigates. If it throws, the cause shows and the form keeps what was typed. */
  onSubmit: (values: Values, whileOpen: WhileOpen) => Promise<unknown>;
  /** A delete button under the fields. It may navigate without the question about typing. */
  removal?: { label: string; run: () => Promise<unknown> };
  /** Stays in sight over the button, above the keyboard. */
  pinned?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Typed extends FieldValues, Values>({
  title,
  subtitle,
  form,
  submitLabel,
  onSubmit,
  removal,
  pinned,
  children,
}: FormScreenProps<Typed, Values>): ReactNode {
  const { t } = useTranslation();
  const clearance = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  const [flagged, setFlagged] = useState<string[]>([]);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { whileOpen, isWaiting } = useServerWait();
  const { submit, failure, isUnderWay } = useSubmit(form, values => onSubmit(values, whileOpen));
  const removing = useRef(false);
  useDiscardGuard(isDirty, { isSaving: () => isUnderWay() || removing.current, isWaiting });
  useCountAsOpenForm();
  useToastsAbove(footerHeight);

  async function remove(run: () => Promise<unknown>): Promise<void> {
    removing.current = true;
    await attempt(run());
    removing.current = false;
  }

  return (
    <FormProvider {...form}>
      <Screen title={title} subtitle={subtitle} leave="close">
        <ScrollContent keyboardAccessory={footerHeight} style={styles.fields}>
          <FlaggedFields value={setFlagged}>{children}</FlaggedFields>
          {removal && (
            <Button
              look="dangerPlain"
              icon="trash-can-outline"
              label={removal.label}
              onPress={() => remove(removal.run)}
            />
          )}
        </ScrollContent>
        <KeyboardStickyView
          offset={{ opened: clearance - space.m }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: clearance }]}>
          {pinned}
          {flagged.length > 0 && (
            <Text variant="caption" color="danger" centered numberOfLines={1}>
              {t('common.checkFields', { labels: flagged.join(', ') })}
            </Text>
          )}
          {failure && <Notice tone="danger" message={failure} />}
          <Button label={submitLabel ?? t('common.save')} busy={isSubmitting} onPress={submit} />
        </KeyboardStickyView>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.l },
  footer: {
    gap: space.m,
    paddingTop: space.m,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
});
