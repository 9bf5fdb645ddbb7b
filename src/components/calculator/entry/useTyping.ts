import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useControls } from '../controls';

/** Whether the person has the system keyboard up. */
export function useTyping(atFirst: boolean): [boolean, (typing: boolean) => void] {
  const controls = useControls();
  const [typing, setTyping] = useState(atFirst);

  // Android's Back hides the keyboard and leaves the field focused.
  useEffect(() => {
    if (!typing || Platform.OS !== 'android') return;
    const hiding = Keyboard.addListener('keyboardDidHide', () => setTyping(false));
    return () => hiding.remove();
  }, [typing]);

  // The field that takes over must hear a hardware keyboard. In a browser, the click has given it the focus.
  useEffect(() => {
    if (!typing && Platform.OS !== 'web') controls?.focusField();
  }, [typing, controls]);

  return [typing, setTyping];
}
