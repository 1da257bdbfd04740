import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, floating, radius, size, space } from '../../theme';
import { Button } from './Button';
import { attempt, showToast, useFeedback } from './feedback';
import { Row } from './Row';
import { Text } from './Text';
import { useToastClearance } from './toast-place';

const READ_MS = 3_000;
const DECIDE_MS = 6_000;

export function ToastHost(): ReactNode {
  const toast = useFeedback(state => state.toast);
  const bottom = useToastClearance() + space.m;

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => showToast(null),
      toast.action || toast.tone ? DECIDE_MS : READ_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action;
  return (
    <View role="status" testID="toasts" style={[styles.place, { bottom }]}>
      {toast && (
        <Row style={[styles.toast, toast.tone && styles.error]}>
          <Text variant="strong" color="onShell" grow style={styles.message}>
            {toast.message}
          </Text>
          {action && (
            <Button
              small
              look="white"
              label={action.label}
              onPress={() => {
                showToast(null);
                void attempt(action.run());
              }}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Only its button takes a touch, so the list under it can still be scrolled.
  place: { position: 'absolute', left: space.m, right: space.m, pointerEvents: 'box-none' },
  toast: {
    ...floating,
    pointerEvents: 'box-none',
    minHeight: size.button,
    padding: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.shellHairline,
    backgroundColor: colors.shellRaised,
  },
  error: { borderColor: colors.danger, backgroundColor: colors.danger },
  message: { paddingHorizontal: space.s, pointerEvents: 'none' },
});
