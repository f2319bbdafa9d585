import {Portal, PortalHost} from '@gorhom/portal';
import type {ReactNode} from 'react';

const HOST_NAME = 'screen_overlay';

/** Draws every `ScreenOverlay`. It goes after the navigator, inside the sheets' provider. */
export function ScreenOverlayHost() {
    return <PortalHost name={HOST_NAME} />;
}

/** Draws its children over the whole screen. Unlike a `Modal`, it keeps a touch in progress alive and toasts visible. */
export function ScreenOverlay({children}: {children: ReactNode}) {
    return <Portal hostName={HOST_NAME}>{children}</Portal>;
}
