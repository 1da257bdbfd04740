import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { DayPicker } from '../../platform/DayPicker';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame';

/** Holds a calendar day or, if it is optional, null. */
export function DateField({ name, ...frame }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame {...frame} problem={fieldState.error?.message}>
      <View>
        <DayPicker
          label={frame.label}
          language={format.language}
          value={field.value}
          onChange={field.onChange}>
          <View style={[fieldBox.resting, fieldState.error && fieldBox.invalid]}>
            <Icon name="calendar-blank-outline" color="muted" size={20} />
            <Text variant="field" color={field.value ? 'heading' : 'muted'}>
              {field.value ? format.date(field.value) : t('common.choose')}
            </Text>
          </View>
        </DayPicker>
        {frame.optional && field.value && (
          <IconButton
            icon="close"
            color="muted"
            label={t('common.clearDate')}
            onPress={() => field.onChange(null)}
            style={styles.clear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ clear: { position: 'absolute', top: 3, right: 3 } });
