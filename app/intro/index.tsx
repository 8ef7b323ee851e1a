import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BrandGradient } from '@/components/BrandGradient';

import { DisclosurePage } from './DisclosurePage';
import { WelcomePage } from './WelcomePage';

export function IntroScreen() {
  const [hasStarted, setHasStarted] = useState(false);
  return (
    <BrandGradient variant="screen" style={styles.screen}>
      <StatusBar style="light" />
      {hasStarted ? <DisclosurePage /> : <WelcomePage onStart={() => setHasStarted(true)} />}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
