import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {createContext, useCallback, useState, type ReactNode} from 'react';
import {View} from 'react-native';

/** A sheet calls this while it is open, and the returned function when it closes. */
export const CoverPage = createContext<() => () => void>(() => () => {});

/** Sheets are drawn here, above the page, which screen readers then skip. */
export function SheetHost({children}: {children: ReactNode}) {
  const [openSheets, setOpenSheets] = useState(0);
  const cover = useCallback(() => {
    setOpenSheets(count => count + 1);
    return () => setOpenSheets(count => count - 1);
  }, []);
  return (
    <CoverPage value={cover}>
      <View className="flex-1">
        <BottomSheetModalProvider>
          <View collapsable={false} aria-hidden={openSheets > 0} className="flex-1">
            {children}
          </View>
        </BottomSheetModalProvider>
      </View>
    </CoverPage>
  );
}
