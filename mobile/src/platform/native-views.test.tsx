import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { cameraOn } from '../components/map/camera';
import { spotOverlay } from '../components/map/spot-overlay';
import { DayPicker } from './DayPicker';
import { MapCanvas } from './map/MapCanvas';
import { BLANK_STYLE } from './map-style';

const having = prop => screen.container.queryAll(({ props }) => props[prop])[0];
const layOut = () => fireEvent.layout(having('onLayout'), { width: 390, height: 844 });
const camera = cameraOn(
  [-70, -33, -68, -32],
  { top: 0, right: 0, bottom: 0 },
  { width: 390, height: 844 },
);
const map = overlay => <MapCanvas label="Map" overlays={[overlay]} camera={camera} interactive />;

it('draws the overlays on a new, blank map when the style cannot be had', async () => {
  await render(map(spotOverlay({ lat: -32.5, lon: -69 })));
  await layOut();
  const first = having('mapStyle');
  await fireEvent(first, 'didFailLoadingMap');
  await layOut();

  expect(having('mapStyle') === first).toBe(false);
  expect(JSON.parse(having('mapStyle').props.mapStyle)).toEqual(BLANK_STYLE);
  expect(screen.getAllByTestId('mlrn-circle-layer')).toHaveLength(2);
});

it('does not write an unchanged overlay out again', async () => {
  const overlay = spotOverlay(null);
  const data = { toJSON: jest.fn(() => overlay.data) };
  await render(map({ ...overlay, data }));
  await layOut();
  await screen.rerender(map({ ...overlay, data }));
  expect(data.toJSON).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  it('leaves an open calendar alone while its form redraws', async () => {
    let choose;
    const open = jest.spyOn(NativeModules.RNCDatePicker, 'open');
    open.mockReturnValue(new Promise(resolve => (choose = resolve)));
    const onChange = jest.fn();
    const field = () => <DayPicker value="2027-02-01" onChange={onChange} />;
    await render(field());
    await fireEvent.press(screen.getByRole('button'));
    await screen.rerender(field());

    choose({ action: 'dateSetAction', timestamp: new Date(2027, 2, 9, 12).getTime() });
    await waitFor(() => expect(onChange.mock.calls).toEqual([['2027-03-09']]));
    expect(open).toHaveBeenCalledTimes(1);
  });
}
