export { attachCommunity } from './store';
export { FeedScreen } from './screens/FeedScreen';
export { NewPostScreen } from './screens/NewPostScreen';
export { PostScreen } from './screens/PostScreen';
export { ReplyScreen } from './screens/ReplyScreen';
