import {useEventListener} from 'expo';
import {useVideoPlayer, VideoView} from 'expo-video';
import {StyleSheet} from 'react-native';

import type {VideoPlayerProps} from '@services/media';

const styles = StyleSheet.create({video: {width: '100%', height: '100%'}});

export function VideoPlayer({uri, onReady, onError}: VideoPlayerProps) {
    const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());

    useEventListener(player, 'statusChange', ({status}) => {
        if (status === 'readyToPlay') {
            onReady();
        } else if (status === 'error') {
            onError();
        }
    });

    return <VideoView player={player} style={styles.video} contentFit='contain' nativeControls={true} />;
}
