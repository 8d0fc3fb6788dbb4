// The sheet library's own input throws in a browser, which lifts the page by itself.
export { TextInput as SheetInput } from 'react-native';
