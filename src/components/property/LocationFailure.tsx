import {useTranslation} from 'react-i18next';
import type {useMyLocation} from '../../hooks/useAddressLookup';
import {useDevice} from '../../hooks/useDevice';
import {Banner} from '../ui/Banner';

export function LocationFailure({failure}: Pick<ReturnType<typeof useMyLocation>, 'failure'>) {
  const {t} = useTranslation();
  const {links} = useDevice();
  if (!failure) {
    return null;
  }
  const settings = {label: t('common.openSettings'), onPress: () => void links.openSettings()};
  return (
    <Banner
      tone="info"
      icon="crosshairs-off"
      message={t(`property.location.${failure}`)}
      action={failure === 'blocked' ? settings : undefined}
    />
  );
}
