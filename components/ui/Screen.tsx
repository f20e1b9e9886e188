import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { gradients } from './theme';

interface ScreenProps {
  children: ReactNode;
}

export function Screen({ children }: ScreenProps) {
  return (
    <LinearGradient colors={gradients.background} style={{ flex: 1 }}>
      {children}
    </LinearGradient>
  );
}
