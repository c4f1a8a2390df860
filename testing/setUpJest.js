// The native views of safe-area-context report no insets under Jest, so its
// provider would never render its children.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's ScrollView has no native tag, without which Reanimated warns that its ref is not attached.
require('react-native').ScrollView.prototype.getScrollableNode = () => 1;
