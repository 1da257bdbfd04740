import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { colors, size, space } from '../../theme';

interface RailProps {
  /** Stands on the line, for something met along the road. */
  icon?: IconName;
  testID: string;
  /** Makes the whole row one button, which then must hold no other. */
  onPress?: () => void;
  children: ReactNode;
}

// Under the middle of a stop's number, and under the start of its name.
const LINE_X = 27;
const CONTENT_X = 53;
const ICON_BOX = 24;

/** A row beside the line that joins one stop to the next. */
export function Rail({ icon, testID, onPress, children }: RailProps): ReactNode {
  const content = (
    <>
      <View style={styles.line} />
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color="body" />
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable testID={testID} onPress={onPress} style={[styles.row, styles.opens]}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevron-right" size={20} color="muted" />
      </View>
    </Touchable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: 6,
    minHeight: size.target,
    paddingLeft: CONTENT_X,
    paddingVertical: 6,
  },
  opens: { paddingRight: space.l },
  chevron: { position: 'absolute', right: 0 },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: LINE_X - 1,
    width: 2,
    backgroundColor: colors.hairline,
  },
  icon: {
    position: 'absolute',
    left: LINE_X - ICON_BOX / 2,
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_BOX,
    height: ICON_BOX,
    backgroundColor: colors.sheet,
  },
});
