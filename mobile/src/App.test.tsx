import { format } from 'node:util';
import { userSchema } from '@sulear/core/contract';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { View } from 'react-native';
import { localBilling } from '../../dev/app/local-billing';
import { App } from './App';
import { answerQuestion, confirm } from './components/ui/feedback';
import { queryClient } from './data/server-data';
import { closeWorkspace } from './data/workspace';
import { useSession } from './features/account/store';
import { useLegs } from './features/legs/store';
import { useRates } from './features/money/store';
import { chooseLanguage } from './features/settings/language';
import { i18n } from './i18n';
import { saveToken } from './platform/keychain';
import { navigationRef } from './platform/navigation-ref';
import { preference } from './platform/preferences';
import { navigate, PRETENDED, screenPaths, token, user, VISITS } from './testing/native/visits';

const UNFINISHED_TEXT = /undefined|\bnull\b|NaN|Invalid Date|\[object|\{\{/;
// @gorhom/bottom-sheet passes them for its web build.
const HARMLESS = /^\[Reanimated\] Dependencies should only be used on the web/;
const PHONE = { x: 0, y: 0, width: 390, height: 844 };
const savedUser = preference('user', userSchema);

configure({ asyncUtilTimeout: 60_000 });
// The API and the timers are real, so state also changes outside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const faults = [];
jest.spyOn(console, 'error').mockImplementation((...parts) => faults.push(format(...parts)));
jest.spyOn(console, 'warn').mockImplementation(text => HARMLESS.test(text) || faults.push(text));
Object.assign(i18n.options, {
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => faults.push(`No string for ${key}`),
});

const elements = matches => screen.container.queryAll(matches);

/** All that the traveller can read or hear on the screen in front. */
function words() {
  return elements(element => !isHiddenFromAccessibility(element))
    .flatMap(({ children, props }) => [
      ...children,
      props.value,
      props.placeholder,
      props.accessibilityLabel,
      props['aria-label'],
    ])
    .filter(part => typeof part === 'string');
}

/** Lays the screen out and unfolds its pickers and menus, so that those are mounted too. */
async function unfold() {
  for (const element of elements(({ props }) => props.onLayout)) {
    await fireEvent.layout(element, PHONE);
  }
  for (const element of screen.queryAllByRole('button', { expanded: false })) {
    await fireEvent.press(element);
  }
}

/** Waits for the expectations to hold, but no longer than the first fault. */
async function eventually(expectations) {
  await waitFor(() => faults.length > 0 || expectations());
  expect(faults).toEqual([]);
}

async function expectSoundScreen(shows = '') {
  await eventually(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(words().join('\n')).toContain(shows);
  });
  await unfold();
  expect(words().filter(text => UNFINISHED_TEXT.test(text))).toEqual([]);
  expect(faults).toEqual([]);
}

async function quit() {
  await cleanup();
  await closeWorkspace();
  useSession.setState(useSession.getInitialState());
}

afterEach(() => {
  faults.length = 0;
});

it('has a visit for every screen of the navigators', () => {
  expect(new Set(Object.keys(VISITS))).toEqual(new Set(screenPaths().map(path => path.at(-1))));
});

it('fails, as a phone does, on text outside <Text>', async () => {
  await expect(render(<View>{0}</View>)).rejects.toThrow('within a <Text>');
});

describe.each(['en', 'pt'])('in %s', language => {
  beforeAll(() => chooseLanguage(language));

  describe('signed out', () => {
    afterAll(quit);

    it('mounts Sign-in', async () => {
      await savedUser.forget();
      await render(<App />);
      await fireEvent.press(await screen.findByRole('button'));
      await expectSoundScreen(i18n.t('signIn.email'));
    });
  });

  describe('signed in', () => {
    let states;

    beforeAll(async () => {
      await saveToken(token);
      await savedUser.save(user);
      await render(<App billing={localBilling} />);
      await eventually(() => {
        expect(navigationRef.isReady()).toBe(true);
        expect(useRates.getState()).not.toBeNull();
        expect(useLegs.getState().size).toBeGreaterThanOrEqual(2);
      });
    });
    afterAll(quit);

    beforeEach(() => {
      states = PRETENDED.map(store => store.getState());
    });
    afterEach(async () => {
      // With one plain screen left, the next visit mounts its own afresh.
      await act(() => navigationRef.resetRoot({ routes: [{ name: 'Credits' }] }));
      // A form asks before it is discarded.
      await act(async () => answerQuestion(true));
      expect(navigationRef.getCurrentRoute().name).toBe('Credits');
      await act(() => PRETENDED.forEach((store, at) => store.setState(states[at], true)));
    });

    it('mounts a confirmation', async () => {
      await act(
        () => void confirm({ title: 'Delete?', message: 'For good.', confirmLabel: 'Delete' }),
      );
      await expectSoundScreen(i18n.t('common.cancel'));
    });

    const visits = screenPaths().flatMap(path =>
      (VISITS[path.at(-1)] ?? []).map((visit, index) => [
        `${path.join(' > ')} (${index + 1})`,
        path,
        visit,
      ]),
    );

    it.each(visits)('mounts %s', async (_title, path, { prepare, shows }) => {
      const params = await prepare?.();
      await act(() => navigate(path, params));
      await expectSoundScreen(typeof shows === 'function' ? shows() : shows);
      expect(navigationRef.getCurrentRoute().name).toBe(path.at(-1));
    });
  });
});
