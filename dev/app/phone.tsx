import { name } from '@sulear/mobile/app.json';
import { App } from '@sulear/mobile/src/App';
import { AppRegistry } from 'react-native';
import { localBilling } from './local-billing';

AppRegistry.registerComponent(name, () => () => <App billing={localBilling} />);
