import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

/** Calls `onBlur`, which must be stable, when the screen loses focus or the caller unmounts. */
export function useOnBlur(onBlur: () => void): void {
    useFocusEffect(useCallback(() => onBlur, [onBlur]));
}
