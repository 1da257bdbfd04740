export { PastePreviewScreen } from './screens/PastePreviewScreen';
export { PasteScreen } from './screens/PasteScreen';
