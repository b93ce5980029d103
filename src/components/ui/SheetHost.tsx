import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {View} from 'react-native';

interface OpenSheet {
  close(): void;
}

/** Registers an open sheet with the nearest host, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(sheet: OpenSheet) => () => void>(() => () => {});

export interface SheetHostHandle {
  topSheet: OpenSheet | undefined;
}

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ref, children}: {ref?: Ref<SheetHostHandle>; children: ReactNode}) {
  const [openSheets, setOpenSheets] = useState<OpenSheet[]>([]);
  const registerSheet = useCallback((sheet: OpenSheet) => {
    setOpenSheets(sheets => [...sheets, sheet]);
    return () => setOpenSheets(sheets => sheets.filter(other => other !== sheet));
  }, []);
  useImperativeHandle(ref, () => ({topSheet: openSheets.at(-1)}), [openSheets]);

  return (
    <RegisterSheetContext value={registerSheet}>
      <View className="flex-1">
        <BottomSheetModalProvider>
          <View collapsable={false} aria-hidden={openSheets.length > 0} className="flex-1">
            {children}
          </View>
        </BottomSheetModalProvider>
      </View>
    </RegisterSheetContext>
  );
}
