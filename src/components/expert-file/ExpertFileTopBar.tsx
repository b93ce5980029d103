import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../ui/IconButton';
import {COLUMN} from '../ui/Screen';
import {Text} from '../ui/Text';

interface ExpertFileTopBarProps {
  /** Given once the photo has scrolled away; the bar then turns solid. */
  title: string | undefined;
  onBack(): void;
  onMore(): void;
}

export function ExpertFileTopBar({title, onBack, onMore}: ExpertFileTopBarProps) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className={`absolute inset-x-0 top-0 z-10 border-b ${title ? 'border-line bg-page' : 'border-transparent'}`}>
      <View className="bg-page/70" style={{height: top}} />
      <View
        pointerEvents="box-none"
        className={`${COLUMN} flex-row items-center justify-between gap-3 py-3`}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
        {title ? (
          <Text aria-hidden variant="heading" numberOfLines={1} className="flex-1">
            {title}
          </Text>
        ) : null}
        <IconButton icon="dots-vertical" label={t('expert.menu.title')} onPress={onMore} />
      </View>
    </View>
  );
}
