import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionPicker, type OptionPickerProps } from '../../platform/OptionPicker';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { fieldBox } from './FieldFrame';

interface SelectProps extends Omit<OptionPickerProps, 'children'> {
  invalid?: boolean;
}

/** One of many options, in the phone's own picker. */
export function Select({ invalid, options, value, ...picker }: SelectProps): ReactNode {
  const { t } = useTranslation();
  const chosen = options.find(option => option.value === value);
  const prompt = { value, label: t('common.choose') };
  return (
    <OptionPicker {...picker} value={value} options={chosen ? options : [prompt, ...options]}>
      <View style={[fieldBox.resting, invalid && fieldBox.invalid]}>
        <Text variant="field" color={chosen ? 'heading' : 'muted'} numberOfLines={1} grow>
          {(chosen ?? prompt).label}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </View>
    </OptionPicker>
  );
}
