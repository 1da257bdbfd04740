import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Dialog from 'react-native-dialog';
import { singleTap } from '../../platform/double-tap';
import { colors, radius, space } from '../../theme';
import { Button } from './Button';
import { answerQuestion, dismissQuestion, useFeedback } from './feedback';
import { Text } from './Text';

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const question = useFeedback(state => state.question);
  // The largest text would push the buttons off the screen.
  const maxHeight = useWindowDimensions().height * 0.75;
  if (!question) {
    return null;
  }
  return (
    <Dialog.Container
      visible
      aria-label={question.title}
      onBackdropPress={singleTap(dismissQuestion)}
      onRequestClose={dismissQuestion}
      contentStyle={styles.dialog}
      headerStyle={styles.absent}
      blurStyle={styles.absent}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={[styles.scroller, { maxHeight }]}
        contentContainerStyle={styles.content}>
        <Text role="heading" variant="button">
          {question.title}
        </Text>
        <Text style={styles.message}>{question.message}</Text>
        <Button
          small
          look={question.destructive ? 'danger' : 'black'}
          label={question.confirmLabel}
          onPress={() => answerQuestion(true)}
        />
        {question.cancelLabel !== null && (
          <Button
            small
            look="outline"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => answerQuestion(false)}
          />
        )}
      </ScrollView>
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: 288,
    minWidth: 0,
    margin: 0,
    padding: space.gutter,
    borderRadius: radius.drawer,
    backgroundColor: colors.sheet,
  },
  scroller: { flexGrow: 0 },
  content: { gap: space.s },
  absent: { display: 'none' },
  message: { marginBottom: space.s },
});
