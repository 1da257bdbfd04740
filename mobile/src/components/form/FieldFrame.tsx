import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeProblem } from '../../i18n/problems';
import { colors, radius, size, space } from '../../theme';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { useFlagField } from './flagged-fields';

export interface FieldProps {
  /** Its key in the form. */
  name: string;
  label: string;
  optional?: boolean;
  hint?: string;
}

interface FieldFrameProps extends Omit<FieldProps, 'name'> {
  /** A schema's code, such as `tooLong:60`. */
  problem?: string;
  children: ReactNode;
}

/** A control with its label above it and its problem, or else its hint, below. */
export function FieldFrame({
  label,
  optional,
  hint,
  problem,
  children,
}: FieldFrameProps): ReactNode {
  const { t } = useTranslation();
  useFlagField(label, Boolean(problem));
  return (
    <Column style={styles.frame}>
      <Text variant="strong">
        {label}
        {optional && <Text variant="caption"> · {t('common.optional')}</Text>}
      </Text>
      {children}
      {problem ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {describeProblem(problem)}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });

export const fieldBox = StyleSheet.create({
  resting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: size.field,
    paddingHorizontal: space.l,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.shell, backgroundColor: colors.sheet },
  invalid: { borderColor: colors.danger },
});
