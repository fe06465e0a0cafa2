import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Holds `value` while another screen is in front, so that a hidden screen recomputes nothing from it. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && value !== heldValue) setHeldValue(value);
  return isFocused ? value : heldValue;
}
