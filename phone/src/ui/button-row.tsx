import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from './stack';

/** Buttons that share a line, and wrap if their labels need the room. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Inline>{Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}</Inline>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
