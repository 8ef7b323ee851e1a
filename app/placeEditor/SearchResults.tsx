import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { placeEditorText } from '@/constants/text/placeEditor';
import type { GeocodingResult } from '@/types/location';

import { useAppTheme } from '../config/theme';

interface SearchResultsProps {
  results: readonly GeocodingResult[];
  onSelect(result: GeocodingResult): void;
}

export function SearchResults({ results, onSelect }: SearchResultsProps) {
  const { colors } = useAppTheme();
  return (
    <Card
      role="group"
      aria-label={placeEditorText.searchResults}
      aria-live="polite"
      style={styles.card}
    >
      {results.map((result, resultIndex) => (
        <Fragment key={resultIndex}>
          {resultIndex > 0 && <Divider bold />}
          <Touchable onPress={() => onSelect(result)} style={styles.result}>
            <Icon name="map-marker" color={colors.primary} />
            <Text variant="bodyLarge" style={styles.address}>
              {result.address}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  result: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
  address: { flex: 1 },
});
