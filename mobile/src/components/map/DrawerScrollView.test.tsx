import { useIsFocused } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { DrawerContext } from './Drawer';
import { DrawerScrollView } from './DrawerScrollView';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

it.each([
  ['raises the drawer for its own keyboard', true, [['full']]],
  ['leaves the drawer alone under a form', false, []],
])('%s', async (_title, inFront, moves) => {
  useIsFocused.mockReturnValue(inFront);
  const onRest = jest.fn();
  await render(
    <DrawerContext value={{ rest: 'low', onRest }}>
      <DrawerScrollView />
    </DrawerContext>,
  );
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } });
  expect(onRest.mock.calls).toEqual(moves);
});
