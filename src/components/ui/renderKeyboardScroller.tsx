import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** The `renderScrollComponent` of a searchable list. Its last rows scroll clear of the keyboard. */
export function renderKeyboardScroller(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} />;
}
