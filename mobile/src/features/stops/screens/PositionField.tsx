import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';

interface PositionFieldProps {
  name: string;
  count: number;
}

/** Holds a stop's index among the trip's `count` stops. */
export function PositionField({ name, count }: PositionFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name }).field;
  return (
    <Row>
      <Text variant="strong" aria-live="polite" grow>
        {t('stopForm.position', { number: value + 1, total: count })}
      </Text>
      <IconButton
        look="outline"
        icon="arrow-up"
        label={t('route.moveUp')}
        disabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        look="outline"
        icon="arrow-down"
        label={t('route.moveDown')}
        disabled={value >= count - 1}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
