import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';

/** While `hasChanges`, holds back whatever would remove the screen: its button, the back key, the swipe, its tab. */
export function useDiscardPrompt(hasChanges: boolean) {
    const navigation = useNavigation();
    const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
    usePreventRemove(hasChanges, ({data}) => setPendingAction(data.action));
    return {
        isOpen: pendingAction !== null,
        onClose: () => setPendingAction(null),
        onConfirm: () => {
            if (pendingAction) {
                navigation.dispatch(pendingAction);
            }
        },
    };
}
