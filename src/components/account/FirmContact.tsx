import {emailSchema} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../hooks/useDevice';
import {useFirm} from '../../hooks/useFirm';
import {Banner} from '../ui/Banner';
import {NavyPanel} from '../ui/NavyPanel';
import {Skeleton} from '../ui/Skeleton';
import {Text} from '../ui/Text';
import {TextButton} from '../ui/TextButton';

export function FirmContact() {
  const {t} = useTranslation();
  const {links} = useDevice();
  const {data: firm, isPending, refetch} = useFirm();
  if (isPending) {
    return <Skeleton rows={1} />;
  }
  if (!firm) {
    const retry = {label: t('common.retry'), onPress: refetch};
    return <Banner message={t('account.privacy.contactUnavailable')} action={retry} />;
  }
  if (!firm.name && !firm.contact) {
    return null;
  }
  const {data: email} = emailSchema.safeParse(firm.contact);
  return (
    <NavyPanel className="items-start gap-1 p-[18px]">
      <Text variant="overline" color="gold-light">
        {t('account.privacy.responsible')}
      </Text>
      <Text variant="heading" color="white">
        {firm.name}
      </Text>
      {email ? (
        <TextButton label={email} color="sky" onPress={() => links.open(`mailto:${email}`)} />
      ) : (
        <Text selectable color="sky">
          {firm.contact}
        </Text>
      )}
    </NavyPanel>
  );
}
