import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {View} from 'react-native';
import {Host, Portal} from 'react-native-portalize';

const SetOpenCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Renders each `ModalPortal` above `children`, and hides `children` from screen readers while one is open. */
export function PortalHost({children}: {children: ReactNode}): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;

  // `aria-modal` is not enough: Android ignores it, and on iOS it hides only sibling views.
  return (
    <SetOpenCountContext.Provider value={setOpenCount}>
      <Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          className="flex-1">
          {children}
        </View>
      </Host>
    </SetOpenCountContext.Provider>
  );
}

interface ModalPortalProps {
  /** False while `children` animate out. */
  isOpen: boolean;
  children: ReactNode;
}

export function ModalPortal({
  isOpen,
  children,
}: ModalPortalProps): ReactElement {
  const setOpenCount = useContext(SetOpenCountContext);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenCount?.(count => count + 1);
    return (): void => setOpenCount?.(count => count - 1);
  }, [isOpen, setOpenCount]);

  return <Portal>{children}</Portal>;
}
