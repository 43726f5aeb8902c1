jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// The real component loads its font asynchronously, which updates state outside act().
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
// On Android, importing the date picker throws unless its native modules are registered.
Object.assign(require('react-native').NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
