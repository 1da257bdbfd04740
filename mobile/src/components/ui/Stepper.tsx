import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  /** How the value reads, when it has a unit. */
  text?: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** A box to type the value in, which stands in for its text. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  text,
  min,
  max,
  onChange,
  children,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Text variant="strong" grow>
        {label}
      </Text>
      <IconButton
        look="outline"
        icon="minus"
        repeats
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - 1))}
      />
      {children ?? (
        <Text variant="cardTitle" centered aria-live="polite" style={styles.value}>
          {text ?? value}
        </Text>
      )}
      <IconButton
        look="outline"
        icon="plus"
        repeats
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: space.huge } });
