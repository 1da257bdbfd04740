import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { colors, space } from '../../theme';

interface RailProps {
  /** Stands on the line, for something met along the road. */
  icon?: IconName;
  testID: string;
  children: ReactNode;
}

// Under the middle of a stop's number, and under the start of its name.
const LINE_X = 27;
const CONTENT_X = 53;
const ICON_BOX = 24;

/** A row beside the line that joins one stop to the next. */
export function Rail({ icon, testID, children }: RailProps): ReactNode {
  return (
    <View testID={testID} style={styles.row}>
      <View style={styles.line} />
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color="body" />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingLeft: CONTENT_X, paddingVertical: 10 },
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
    top: space.s,
    left: LINE_X - ICON_BOX / 2,
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_BOX,
    height: ICON_BOX,
    backgroundColor: colors.sheet,
  },
});
