import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { unbroken } from '../../i18n/route-words';
import { showToast } from '../ui/feedback';
import { Text } from '../ui/Text';
import { noteRuns } from './note-links';

interface NoteTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  note: string;
}

/** A traveller's note, whose web addresses and phone numbers open. Keep it out of any button. */
export function NoteText({ note, ...look }: NoteTextProps): ReactNode {
  const { t } = useTranslation();
  const open = (url: string): Promise<unknown> =>
    Linking.openURL(url).catch(() =>
      showToast({ message: t('routeWords.noAppForLink'), tone: 'error' }),
    );
  return (
    <Text {...look}>
      {noteRuns(note).map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={look.variant}
            color="heading"
            onPress={() => open(url)}
            style={styles.link}>
            {unbroken(text)}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
