import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DiscoveredTag } from '../../services/bluetooth/DiscoverySession';
import ListRow from '../ListRow';
import TintedIcon from '../TintedIcon';

const BAR_HEIGHTS = [6, 10, 15, 20];
const ID_SUFFIX_LENGTH = 4;

function getProximityKey(signalBarCount: number): 'veryClose' | 'close' | 'far' {
  if (signalBarCount === 4) return 'veryClose';
  return signalBarCount === 3 ? 'close' : 'far';
}

function DiscoveredTagRow({ hardwareId, name, signalBarCount }: DiscoveredTag): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <ListRow
      isEmphasized
      title={name ?? t('devices.add.unnamed')}
      subtitle={t('devices.add.tagDetails', {
        proximity: t(`devices.add.${getProximityKey(signalBarCount)}`),
        idSuffix: hardwareId.replaceAll(':', '').slice(-ID_SUFFIX_LENGTH),
      })}
      leading={<TintedIcon name="tag" tone="info" />}
      trailing={
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height, index) => (
            <View
              key={height}
              style={[styles.bar, index < signalBarCount && styles.activeBar, { height }]}
            />
          ))}
        </View>
      }
      onPress={() => navigation.navigate('NameDevice', { hardwareId })}
    />
  );
}

export default memo(DiscoveredTagRow);

const useStyles = makeStyles(({ palette }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 5, borderRadius: 2, backgroundColor: palette.track },
  activeBar: { backgroundColor: palette.info },
}));
