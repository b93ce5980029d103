import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LocalPhoto} from '../../types/media.types';
import {MediaImage} from '../media/MediaImage';
import {Divided} from '../ui/Divided';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface PageListProps {
  pages: readonly LocalPhoto[];
  onOpen(index: number): void;
  onMove(page: LocalPhoto, by: -1 | 1): void;
  onRemove(page: LocalPhoto): void;
}

export function PageList({pages, onOpen, onMove, onRemove}: PageListProps) {
  const {t} = useTranslation();
  return (
    <View>
      <Divided>
        {pages.map((page, index) => {
          const name = t('documents.page', {number: index + 1});
          return (
            <View key={page.id} className="flex-row flex-wrap items-center justify-end gap-1 py-2">
              <Touchable
                aria-label={t('wizard.openNamed', {name})}
                onPress={() => onOpen(index)}
                className="grow flex-row items-center gap-3">
                <MediaImage
                  source={{kind: 'local', path: page.thumbnailPath}}
                  className="h-[76px] w-14 rounded-lg border border-line"
                />
                <Text variant="strong">{name}</Text>
              </Touchable>
              <View className="flex-row gap-1">
                {pages.length > 1 && (
                  <>
                    <IconButton
                      icon="arrow-up"
                      label={`${t('wizard.moveUp')}, ${name}`}
                      disabled={index === 0}
                      onPress={() => onMove(page, -1)}
                    />
                    <IconButton
                      icon="arrow-down"
                      label={`${t('wizard.moveDown')}, ${name}`}
                      disabled={index === pages.length - 1}
                      onPress={() => onMove(page, 1)}
                    />
                  </>
                )}
                <IconButton
                  icon="trash-can-outline"
                  tone="bare"
                  label={t('wizard.removeNamed', {name})}
                  onPress={() => onRemove(page)}
                />
              </View>
            </View>
          );
        })}
      </Divided>
    </View>
  );
}
