import type { TextInput } from 'react-native';

/** Shows passing text without rendering. The input's next new `value` replaces it. */
export const showInInput = (input: TextInput, text: string) => input.setNativeProps({ text });
