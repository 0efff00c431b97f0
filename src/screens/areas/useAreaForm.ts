import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Area } from '../../db/schema';
import type { TrackerWithLocation } from '../../db/TrackerRepository';
import { useAction } from '../../hooks/useAction';
import { useForm, type Form } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { Position } from '../../utils/geo';

const DEFAULT_RADIUS_M = 150;

interface AreaValues extends Pick<Area, 'name' | 'radiusM' | 'trigger' | 'isSafe'> {
  /** Null when neither the tracker nor the phone has a known position. */
  center: Position | null;
}

interface AreaFormOptions {
  tracker: TrackerWithLocation;
  /** Absent for a new area. */
  area: Area | undefined;
  startsSafe: boolean;
}

interface AreaForm extends Form<AreaValues> {
  saveArea(): void;
  deleteArea(areaId: string): void;
}

export function useAreaForm({ tracker, area, startsSafe }: AreaFormOptions): AreaForm {
  const { t } = useTranslation();
  const { areas, position } = useServices();
  const showToast = useToast();
  const form = useForm<AreaValues>(() => ({
    name: area?.name ?? '',
    center: area ?? tracker.lastLocation,
    radiusM: area?.radiusM ?? DEFAULT_RADIUS_M,
    trigger: area?.trigger ?? 'leave',
    isSafe: area?.isSafe ?? startsSafe,
  }));

  // The phone's position is only a default, so it does not count as an edit.
  const [phonePosition, setPhonePosition] = useState<Position | null>(null);
  const hasCenter = form.values.center !== null;
  useEffect(() => {
    if (!hasCenter) position.requestFix(setPhonePosition);
  }, [hasCenter, position]);
  const values = { ...form.values, center: form.values.center ?? phonePosition };

  const { runAction: saveArea } = useAction(() => {
    if (!form.beginSubmit()) return;
    const { center, ...fields } = values;
    if (!center) return showToast({ message: t('areas.errors.center_missing') });
    const draft = { ...fields, lat: center.lat, lon: center.lon };
    const result = area ? areas.updateArea(area.id, draft) : areas.createArea(tracker.id, draft);
    if (result.ok) form.closeForm();
    else if (result.code === 'limit_reached' || result.code === 'area_removed')
      showToast({ message: t(`areas.errors.${result.code}`) });
  });

  const { runAction: deleteArea } = useAction((areaId: string) => {
    if (!form.beginSubmit()) return;
    areas.deleteArea(areaId);
    form.closeForm();
  });

  return { ...form, values, saveArea, deleteArea };
}
