import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAreaForm } from './useAreaForm';
import AppButton from '../../components/AppButton';
import AddressSearchField from '../../components/areas/AddressSearchField';
import AreaEditorMap from '../../components/areas/AreaEditorMap';
import RadiusSlider from '../../components/areas/RadiusSlider';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import DestructiveButton from '../../components/DestructiveButton';
import DiscardDialog from '../../components/DiscardDialog';
import FormField from '../../components/FormField';
import KeyboardSafeView from '../../components/KeyboardSafeView';
import MapPanel from '../../components/map/MapPanel';
import MapToolbar from '../../components/map/MapToolbar';
import NameField from '../../components/NameField';
import PhoneProblemBanner from '../../components/PhoneProblemBanner';
import ScreenBody from '../../components/ScreenBody';
import SegmentedControl from '../../components/SegmentedControl';
import SwitchRow from '../../components/SwitchRow';
import { AREA_TRIGGERS } from '../../db/schema';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import type { TrackerScreenProps } from '../../navigation/routes';
import { LOCATION_PROBLEMS } from '../../services/phone/phoneProblems';
import type { Position } from '../../utils/geo';

export default function EditAreaScreen({
  tracker,
  route,
}: TrackerScreenProps<'EditArea'>): ReactElement {
  const { t } = useTranslation();
  const { area, startsSafe = false } = route.params;
  const form = useAreaForm({ tracker, area, startsSafe });
  const { values, changeValues } = form;
  const setCenter = (center: Position): void => changeValues({ center });
  const { isShort, hasLargeText } = useCompactLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasRoomForFooter = !hasLargeText && !(isShort && isKeyboardVisible);
  const triggerLabel = t('areas.editor.trigger', { name: tracker.name });

  const buttons = (
    <ButtonRow>
      {area && (
        <DestructiveButton
          label={t('common.delete')}
          title={t('areas.editor.deleteTitle', { name: area.name })}
          message={t('areas.editor.deleteMessage')}
          confirmLabel={t('areas.editor.deleteConfirm')}
          onConfirm={() => form.deleteArea(area.id)}
        />
      )}
      <AppButton label={t('common.save')} onPress={form.saveArea} />
    </ButtonRow>
  );

  return (
    <KeyboardSafeView>
      <MapToolbar>
        <AddressSearchField onFound={setCenter} />
      </MapToolbar>
      <AreaEditorMap center={values.center} radiusM={values.radiusM} onCenterChange={setCenter} />
      <MapPanel style={styles.panel}>
        <ScreenBody footer={hasRoomForFooter && buttons}>
          <NameField
            name={values.name}
            placeholder={t('areas.editor.namePlaceholder')}
            submitCount={form.submitCount}
            onChange={(name) => changeValues({ name })}
          />
          <RadiusSlider
            radiusM={values.radiusM}
            onChange={(radiusM) => changeValues({ radiusM })}
          />
          <FormField label={triggerLabel}>
            <SegmentedControl
              label={triggerLabel}
              options={AREA_TRIGGERS}
              value={values.trigger}
              getOptionLabel={(trigger) => t(`areas.editor.triggers.${trigger}`)}
              onChange={(trigger) => changeValues({ trigger })}
            />
          </FormField>
          <Card>
            <SwitchRow
              title={t('areas.safe')}
              subtitle={t('areas.editor.safeHint')}
              isOn={values.isSafe}
              onChange={(isSafe) => changeValues({ isSafe })}
            />
          </Card>
          <PhoneProblemBanner problems={LOCATION_PROBLEMS} />
          {!hasRoomForFooter && buttons}
        </ScreenBody>
      </MapPanel>
      <DiscardDialog {...form.discardPrompt} />
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1, maxHeight: '62%' } });
