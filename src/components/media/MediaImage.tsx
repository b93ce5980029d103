import {Image, StyleSheet, View} from 'react-native';
import {useMediaFile} from '../../hooks/useMediaFile';
import type {IconName} from '../../theme/icons';
import type {MediaSource} from '../../types/media.types';
import {Gradient} from '../ui/Gradient';
import {Icon} from '../ui/Icon';

interface MediaImageProps {
  source: MediaSource | null;
  placeholderIcon?: IconName;
  /** Gives it its size and corners. */
  className: string;
}

/** A decorative, cropped picture; a soft placeholder stands in until it is on the phone. */
export function MediaImage({
  source,
  placeholderIcon = 'image-outline',
  className,
}: MediaImageProps) {
  const uri = useMediaFile(source).data?.uri;
  return (
    <View
      aria-hidden
      // A press that started on the placeholder would be lost when the image replaces it.
      className={`pointer-events-none items-center justify-center overflow-hidden bg-panel ${className}`}>
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <Gradient from="sky" to="sand" />
          <Icon name={placeholderIcon} size={30} color="white" />
        </>
      )}
    </View>
  );
}
