import {useEffect} from 'react';
import {View} from 'react-native';

import type {VideoPlayerProps} from '@services/media';

export function FakeVideoPlayer({onReady}: VideoPlayerProps) {
    useEffect(onReady, [onReady]);
    return <View testID='fake_video_player' />;
}
