import { useLayoutEffect, type Context } from 'react';
import { Keyboard, ScrollView, type ModalProps } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Tells a list that it lies in a scroll view, which here is true only of the React tree. */
const ScrollContext = (ScrollView as unknown as { Context: Context<null> }).Context;

/** Stands in for a modal within a modal: when two of those close together, iOS leaves one behind and the app freezes. */
export const InnerModal = ({ children }: ModalProps) => {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <ScrollContext value={null}>{children}</ScrollContext>
    </FullWindowOverlay>
  );
};
