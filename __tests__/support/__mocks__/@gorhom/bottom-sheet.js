// Sheets without animation. The library's own mock renders a modal's content even when it is closed.
import { Fragment, useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}

export const BottomSheetModalProvider = Fragment;
export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
