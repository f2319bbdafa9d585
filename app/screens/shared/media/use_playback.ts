import {createSessionScopedHook} from '@session/session_context';

import {createPlayback} from './playback';

export const usePlayback = createSessionScopedHook(({services}) => createPlayback(services.media.createAudioPlayer));
