import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tracker } from '../../db/schema';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import Banner from '../Banner';

/** Offers to connect a Nearby tracker. */
export default function ConnectBanner({
  tracker,
  message,
}: {
  tracker: Tracker;
  message: string;
}): ReactElement {
  const { t } = useTranslation();
  const { connections } = useServices();
  const showToast = useToast();
  const { runAction: requestLink } = useAction(() => {
    showToast({ message: t('devices.sound.connecting', { name: tracker.name }) });
    return connections.requestLink(tracker.id);
  });
  return (
    <Banner
      tone="info"
      message={message}
      action={{ label: t('devices.sound.connect'), onPress: requestLink }}
    />
  );
}
