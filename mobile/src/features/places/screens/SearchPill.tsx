import type { Place } from '@sulear/core/contract';
import type { Point } from '@sulear/core/records';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '../../../components/map/Backdrop';
import { useCloseOnBack } from '../../../components/map/use-close-on-back';
import { dismissToast } from '../../../components/ui/feedback';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { useBottomClearance } from '../../../components/ui/use-content-padding';
import { colors, floating, fonts, radius, size, space, typography } from '../../../theme';
import { usePlaceSearch, type PlaceSearch, type SearchOrigin } from '../search';
import { DirectionsRow } from './DirectionsRow';
import { PlaceResults } from './PlaceResults';

interface SearchPillProps {
  near?: SearchOrigin;
  /** The trip that the stops of a directions link are offered for. */
  tripId?: string;
  /** The stops, in order, that the place may go among. */
  among?: readonly Point[];
  onBack: () => void;
  onChoose: (spot: Place | Point) => void;
  /** Gives each result a plus button, after which the pill is ready for the next name. */
  onQuickAdd?: (place: Place) => void;
}

/** How much of the screen's top the pill covers. */
export function usePillClearance(): number {
  return useSafeAreaInsets().top + space.m + size.field;
}

/** Undefined until the answer to the whole text is in. */
function bestMatch(search: PlaceSearch): Place | Point | null | undefined {
  if (search.status === 'found') {
    return search.stale ? undefined : (search.places[0] ?? null);
  }
  if (search.status === 'coordinates') {
    return search.point;
  }
  return search.status === 'searching' || search.status === 'slow' ? undefined : null;
}

/** Floats over a map, with its results under it. */
export function SearchPill({
  near,
  tripId,
  among,
  onBack,
  onChoose,
  onQuickAdd,
}: SearchPillProps): ReactNode {
  const { t } = useTranslation();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [text, setText] = useState('');
  const [entered, setEntered] = useState(false);
  const search = usePlaceSearch(text, near, among);
  const top = usePillClearance() - size.field;
  const keyboard = useKeyboardState(state => state.height);
  const bottom = Math.max(keyboard, useBottomClearance()) + space.m;
  const open = search.status !== 'blank';
  useCloseOnBack(open, close);

  function type(next: string): void {
    setText(next);
    setEntered(false);
  }

  function close(): void {
    type('');
    input.current?.blur();
  }

  function choose(spot: Place | Point): void {
    close();
    onChoose(spot);
  }

  function startOver(): void {
    type('');
    input.current?.focus();
  }

  // A quick typist's Enter comes before the results do.
  const match = entered ? bestMatch(search) : undefined;
  const enter = useEffectEvent(() => (match ? choose(match) : setEntered(false)));
  const answered = match !== undefined;
  useEffect(() => void (answered && enter()), [answered]);

  function quickAdd(place: Place): void {
    onQuickAdd?.(place);
    startOver();
  }

  return (
    <>
      {open && <Backdrop onPress={close} />}
      <View style={[styles.place, { top, bottom }]}>
        <Row gap="xs" style={styles.pill}>
          <IconButton icon="arrow-left" label={t('common.back')} onPress={open ? close : onBack} />
          <TextInput
            ref={input}
            aria-label={t('places.search')}
            placeholder={t('places.search')}
            placeholderTextColor={colors.muted}
            value={text}
            onChangeText={next => {
              // The last stop's Undo would lie among the new results' plus buttons.
              dismissToast();
              type(next);
            }}
            onSubmitEditing={() => setEntered(true)}
            enterKeyHint="search"
            autoCorrect={false}
            autoComplete="off"
            style={styles.input}
          />
          {text ? (
            <IconButton icon="close" label={t('places.clear')} onPress={startOver} />
          ) : (
            <View style={styles.lens}>
              <Icon name="magnify" />
            </View>
          )}
        </Row>
        {open && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.results}
            contentContainerStyle={styles.rows}>
            {tripId && <DirectionsRow tripId={tripId} text={text} onTaken={close} />}
            <PlaceResults
              search={search}
              onChoose={choose}
              near={near}
              onQuickAdd={onQuickAdd && quickAdd}
            />
          </ScrollView>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    zIndex: 1,
    gap: space.s,
    pointerEvents: 'box-none',
  },
  pill: {
    ...floating,
    minHeight: size.field,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.sheet,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.heading,
    fontSize: typography.field.fontSize,
    fontFamily: fonts.regular,
  },
  lens: { paddingRight: space.m },
  results: { ...floating, flexGrow: 0, borderRadius: radius.drawer, backgroundColor: colors.sheet },
  rows: { padding: space.m },
});
