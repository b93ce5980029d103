import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {use, useEffect, useEffectEvent, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '../../hooks/useBackButton';
import {useDoubleTapLock} from '../../hooks/useDoubleTapLock';
import {IconButton} from './IconButton';
import {COLUMN} from './Screen';
import {RegisterSheetContext} from './SheetHost';
import {Text} from './Text';

const TOP_GAP = 24;

export interface SheetProps {
  title: string;
  onClose(): void;
}

function Backdrop({style}: BottomSheetBackdropProps) {
  const {close} = useBottomSheet();
  // The second tap of a double tap on the control that opens the sheet lands on the backdrop.
  const {isLocked} = useDoubleTapLock({isInitiallyLocked: true});
  return (
    <View
      style={style}
      testID="sheet-backdrop"
      className="bg-navy-deep/50"
      onStartShouldSetResponder={() => !isLocked}
      // A tap that is meant to hide the keyboard must not discard the typed text.
      onResponderRelease={() => (Keyboard.isVisible() ? Keyboard.dismiss() : close())}
    />
  );
}

function Background({style}: BottomSheetBackgroundProps) {
  return (
    <View style={style} className="pointer-events-none items-center">
      <View className="w-full max-w-content flex-1 rounded-t-card bg-white" />
    </View>
  );
}

/** The library's own handle speaks English to screen readers. */
function Handle() {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-line-strong" />;
}

/**
 * Open while mounted. `children` render in a portal, outside the screen's contexts and one render
 * late, so a text input's state must live in a child component or its cursor jumps.
 */
export function Sheet({title, onClose, children}: SheetProps & {children: ReactNode}) {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const registerSheet = use(RegisterSheetContext);
  const closeSheet = useEffectEvent(onClose);

  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    return registerSheet({close: () => closeSheet()});
  }, [registerSheet]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + TOP_GAP}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // The library also reports the slide-out that follows unmounting, when another sheet may be open.
      onDismiss={() => modal.current && onClose()}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className={`${COLUMN} gap-3.5`}
          style={{paddingBottom: bottom + 20}}>
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="title" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
