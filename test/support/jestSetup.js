jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so lists and sheets get fixed sizes and no animation.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createLayout(844),
    measureFirstChildLayout: createLayout(844),
    measureItemLayout: createLayout(48),
  };
});

require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// The test renderer has no native views, which the bottom sheet warns about at every mount.
const { warn } = console;
console.warn = (message, ...rest) => {
  if (message !== "Couldn't find the scrollable node handle id!") warn(message, ...rest);
};
