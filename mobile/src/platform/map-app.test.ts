import { Linking, Platform } from 'react-native';
import { expect, test, vi } from 'vitest';
import { openInMapApp } from './map-app';

vi.mock('react-native', () => ({ Linking: { openURL: vi.fn() }, Platform: {} }));

const NAME = 'Zé & Cia (km 5) #2';
const LABEL = 'Z%C3%A9%20%26%20Cia%20%28km%205%29%20%232';

test.each([
  ['android', `geo:0.000000,-51.500000?q=0.000000,-51.500000(${LABEL})`],
  ['ios', `https://maps.apple.com/?ll=0.000000,-51.500000&q=${LABEL}`],
])('on %s, a name stays a label and a coordinate has no exponent', async (system, address) => {
  Platform.select = choices => choices[system];
  await openInMapApp({ lat: 1e-7, lon: -51.5 }, NAME);
  expect(Linking.openURL).toHaveBeenLastCalledWith(address);
});
