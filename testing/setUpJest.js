// The native views of safe-area-context report no insets under Jest, so its
// provider would never render its children.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
