import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import GrowingInput from './GrowingInput';

/**
 * `focus` is set for one render after a command. The selection is otherwise
 * uncontrolled, because a controlled one lags behind a phone's keyboard.
 */
function TextBlock({
  block: { key, text },
  focus,
  isLast,
  commands,
  ...props
}) {
  const navigation = useNavigation();
  const inputRef = useRef(null);

  useEffect(() => {
    if (focus) {
      // An upload can finish after another screen has opened.
      if (navigation.isFocused()) {
        inputRef.current.focus();
      }
      commands.confirmFocus(focus);
    }
  }, [focus, commands, navigation]);

  function handleKeyPress({ nativeEvent }) {
    if (nativeEvent.key === 'Backspace') {
      commands.handleBackspace(key);
    }
  }

  return (
    <GrowingInput
      {...props}
      ref={inputRef}
      variant="article"
      value={text}
      selection={focus?.selection}
      onFocus={() => commands.activateBlock(key)}
      onChangeText={newText => commands.changeText(key, newText)}
      onSelectionChange={({ nativeEvent }) =>
        commands.trackSelection(key, nativeEvent.selection)
      }
      onKeyPress={handleKeyPress}
      style={isLast && styles.last}
    />
  );
}

export default memo(TextBlock);

const styles = StyleSheet.create({
  // Fills the page, so that a tap below the text continues it.
  last: { flexGrow: 1, minHeight: 120 },
});
