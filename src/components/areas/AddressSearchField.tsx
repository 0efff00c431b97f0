import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { searchAddress, type AddressSearchErrorCode } from '../../services/geocoding/searchAddress';
import { spacing } from '../../theme/tokens';
import type { Position } from '../../utils/geo';
import Banner from '../Banner';
import TextField from '../TextField';

export default function AddressSearchField({
  onFound,
}: {
  onFound(position: Position): void;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [query, setQuery] = useState('');
  const [errorCode, setErrorCode] = useState<AddressSearchErrorCode | null>(null);

  const { runAction: runSearch, isRunning } = useAction(async () => {
    setErrorCode(null);
    const result = await searchAddress(services, query);
    if (result.ok) onFound(result.value);
    else setErrorCode(result.code);
  });

  return (
    <View style={styles.container}>
      <TextField
        label={t('areas.editor.search')}
        placeholder={t('areas.editor.search')}
        icon="magnifying-glass"
        isBusy={isRunning}
        value={query}
        onChangeText={(text) => {
          setQuery(text);
          setErrorCode(null);
        }}
        onSubmitEditing={() => runSearch()}
        autoComplete="street-address"
        autoCorrect={false}
        returnKeyType="search"
      />
      {errorCode && <Banner tone="danger" message={t(`areas.errors.${errorCode}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xs },
});
