// Follows @react-native-community/datetimepicker's DatePickerModule.java, as when the user backs out.
import { NativeModules } from 'react-native';

for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: async () => ({ action: 'dismissedAction' }), dismiss: async () => false };
}
