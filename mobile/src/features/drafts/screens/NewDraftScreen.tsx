import { useNavigation } from '@react-navigation/native';
import { draftRequestSchema } from '@sulear/core/contract';
import { foldName } from '@sulear/core/places';
import { daysIn, vehicleIn } from '@sulear/core/prompt';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { typedNumber } from '../../../components/form/typed-values';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { useSubmit } from '../../../components/form/use-submit';
import { VehicleField } from '../../../components/trips/VehicleField';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';
import { useIsSlow } from '../../../components/ui/use-is-slow';
import { useFormat } from '../../../i18n/format';
import { CountryField } from '../../places';
import { askForDraft } from '../actions';
import { useDraftQuota } from '../store';
import { LastDraftCard } from './LastDraftCard';

const schema = draftRequestSchema.extend({ days: typedNumber(draftRequestSchema.shape.days) });
const BLANK = { prompt: '', vehicle: 'car', days: '10', country: 'BR' } as const;

/** Of the screen's height. On the smallest phones it leaves the button in sight. */
const PROMPT_SHARE = 0.125;

export function NewDraftScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const quota = useDraftQuota().data;
  const form = useSchemaForm(schema, BLANK);
  const showDraft = (): void =>
    navigation.navigate('Tabs', { screen: 'PlanTab', params: { screen: 'Draft' } });

  // "15 dias de moto" fills in the days and the vehicle, unless the traveller has set them.
  const [prompt, days] = useWatch({ control: form.control, name: ['prompt', 'days'] });
  const written = foldName(prompt);
  const daysWritten = daysIn(written);
  const vehicleWritten = vehicleIn(written);
  const { setValue, subscribe } = form;
  const [byHand, setByHand] = useState({ days: false, vehicle: false });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          if (type === 'change' && (name === 'days' || name === 'vehicle')) {
            setByHand(before => ({ ...before, [name]: true }));
          }
        },
      }),
    [subscribe],
  );
  useEffect(() => {
    if (!byHand.days) {
      setValue('days', String(daysWritten || BLANK.days));
    }
    if (!byHand.vehicle) {
      setValue('vehicle', vehicleWritten ?? BLANK.vehicle);
    }
  }, [byHand, daysWritten, vehicleWritten, setValue]);
  const disagrees = byHand.days && daysWritten !== null && daysWritten !== Number(days);

  const [asking, setAsking] = useState<AbortController>();
  const isSlow = useIsSlow(form.formState.isSubmitting);
  const { submit, failure } = useSubmit(form, async wish => {
    const wait = new AbortController();
    setAsking(wait);
    const hasDraft = await askForDraft({ ...wish, language }, wait.signal).catch(error =>
      wait.signal.aborted ? false : Promise.reject(error),
    );
    // A slow answer must not pull the traveller away from what they went on to do.
    if (hasDraft && navigation.isFocused()) {
      showDraft();
    }
  });

  // On a small phone, a notice pushes the button under the tab bar.
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const showEnd = (): void => scroller.current?.scrollToEnd({ animated: false });

  return (
    <FormProvider {...form}>
      <Screen title={t('drafts.title')}>
        <ScrollContent ref={scroller}>
          <TextField
            name="prompt"
            label={t('drafts.prompt')}
            placeholder={t('drafts.example')}
            multiline
            style={{ minHeight: height * PROMPT_SHARE }}
          />
          <VehicleField name="vehicle" />
          <Row gap="m" style={styles.pair}>
            <View style={styles.days}>
              <NumberField name="days" label={t('drafts.days')} inputMode="numeric" />
            </View>
            <Column grow>
              <CountryField name="country" label={t('drafts.country')} />
            </Column>
          </Row>
          {disagrees && (
            <Notice
              message={t('drafts.notes.otherDaysInPrompt', {
                days: t('common.days', { count: daysWritten }),
              })}
            />
          )}
          {isSlow && (
            <View onLayout={showEnd}>
              <Notice
                icon="timer-sand"
                message={t('drafts.slow')}
                action={{ label: t('drafts.stopWaiting'), onPress: () => asking?.abort() }}
              />
            </View>
          )}
          {failure && (
            <View onLayout={showEnd}>
              <Notice tone="danger" message={failure} />
            </View>
          )}
          <Button
            icon="creation"
            label={t('drafts.suggest')}
            busy={form.formState.isSubmitting}
            onPress={submit}
          />
          {quota && (
            <Text variant="caption" centered>
              {t(`drafts.left.${quota.period}`, { count: quota.draftsLeft })}
            </Text>
          )}
          <LastDraftCard onPress={showDraft} />
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, days: { width: 96 } });
