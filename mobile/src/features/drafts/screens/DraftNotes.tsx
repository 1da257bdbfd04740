import type { Draft, DraftNote } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme';

interface DraftNotesProps {
  draft: Draft;
}

/** Who made the draft, and what it left out or did not understand. */
export function DraftNotes({ draft: { planner, notes } }: DraftNotesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const word = (note: DraftNote): string =>
    t(`drafts.notes.${note.code}`, {
      names: 'names' in note && note.names.join(', '),
      country: 'countryCode' in note && format.country(note.countryCode),
      days: 'days' in note && t('common.days', { count: note.days }),
    });

  return (
    <Column gap="s" style={styles.notes}>
      <Text variant="caption">{t(`drafts.planners.${planner}`)}</Text>
      {notes.length > 0 && <Notice message={notes.map(word).join('\n')} />}
    </Column>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: -space.m, marginBottom: space.m } });
