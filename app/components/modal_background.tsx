import {
    createContext,
    useContext,
    useEffect,
    useState,
    type Dispatch,
    type ReactNode,
    type SetStateAction,
} from 'react';
import {StyleSheet, View} from 'react-native';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

const styles = StyleSheet.create({fill: {flex: 1}});

/** Hides `children` from screen readers while a sheet or an overlay covers them. A `View` ignores `aria-modal`. */
export function ModalBackground({children}: {children: ReactNode}) {
    const [modalCount, setModalCount] = useState(0);
    const isCovered = modalCount > 0;
    return (
        <SetModalCountContext value={setModalCount}>
            <View
                accessibilityElementsHidden={isCovered}
                importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
                collapsable={false}
                style={styles.fill}
            >
                {children}
            </View>
        </SetModalCountContext>
    );
}

/** Call it in the component that owns the portal, since the portal's content is outside the `ModalBackground`. */
export function useCoverBackground(isCovering: boolean): void {
    const setModalCount = useContext(SetModalCountContext);
    useEffect(() => {
        if (!isCovering) {
            return undefined;
        }
        setModalCount?.((count) => count + 1);
        return () => setModalCount?.((count) => count - 1);
    }, [isCovering, setModalCount]);
}
