import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** The total height of the focused screen's `ToastClearance` views. */
export const useToastClearanceHeight = create<number>(() => 0);

function addClearanceHeight(height: number): void {
  useToastClearanceHeight.setState(total => total + height);
}

/** Holds controls pinned above the bottom safe area. Toasts stay above them while their screen has focus. */
export function ToastClearance(props: Omit<ViewProps, 'onLayout'>) {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      addClearanceHeight(height);
      return () => addClearanceHeight(-height);
    }, [height]),
  );

  return (
    <View
      {...props}
      onLayout={event => setHeight(Math.round(event.nativeEvent.layout.height))}
    />
  );
}
