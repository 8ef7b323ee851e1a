import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <Text role="heading" variant="titleMedium" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 10, marginBottom: 8 } });
