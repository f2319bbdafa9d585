/** `?denied=camera,microphone,notifications` in the preview's address shows what a denied permission looks like. */
export function isPermissionDenied(name: 'camera' | 'microphone' | 'notifications'): boolean {
    return new URLSearchParams(location.search).get('denied')?.includes(name) ?? false;
}
