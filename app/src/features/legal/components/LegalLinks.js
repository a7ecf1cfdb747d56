import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../shared/components';

const DOCUMENT_NAMES = ['terms', 'privacy'];

export function LegalLinks() {
  const { t } = useTranslation('legal');
  return (
    <View style={styles.links}>
      {DOCUMENT_NAMES.map((name) => (
        <Button
          key={name}
          isCompact
          role="link"
          variant="text"
          label={t(name)}
          onPress={() => router.navigate(`/legal/${name}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
