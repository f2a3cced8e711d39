import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';

export function useIsInsideTab() {
    return useContext(BottomTabBarHeightContext) !== undefined;
}
