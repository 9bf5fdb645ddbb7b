import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

export function WhenLoaded({ children }: { children: ReactNode }): ReactElement {
  return <Suspense fallback={<ActivityIndicator aria-hidden style={StyleSheet.absoluteFill} />}>{children}</Suspense>;
}
