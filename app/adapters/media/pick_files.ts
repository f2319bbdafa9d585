import {getDocumentAsync} from 'expo-document-picker';
import {launchCamera, launchImageLibrary, type ImagePickerResponse} from 'react-native-image-picker';

import {MAX_ATTACHMENTS_PER_DRAFT} from '@domain/limits';
import type {LocalFile, PickResult, PickSource} from '@services/media';

import {moveToMediaCache} from './cache_directory';
import {prepareFile, type PickedAsset} from './prepare_file';

function getPickedAssets({assets = [], errorCode}: ImagePickerResponse): PickedAsset[] {
    if (errorCode) {
        throw new Error(`image picker failed with errorCode (${errorCode})`);
    }
    return assets.flatMap(({uri, fileName, type}) => (uri ? [{uri, name: fileName, mime: type}] : []));
}

async function moveAsset(asset: PickedAsset): Promise<PickedAsset> {
    return {...asset, uri: (await moveToMediaCache(asset.uri)).uri};
}

async function launchPicker(source: PickSource): Promise<PickedAsset[]> {
    switch (source) {
        case 'camera_photo':
        case 'camera_video': {
            const response = await launchCamera({mediaType: source === 'camera_photo' ? 'photo' : 'video'});
            // A capture has only a temporary name.
            return Promise.all(getPickedAssets(response).map((asset) => moveAsset({...asset, name: undefined})));
        }
        case 'library':
            // These are not moved, because an Android gallery can return the user's original instead of a copy.
            return getPickedAssets(
                await launchImageLibrary({mediaType: 'mixed', selectionLimit: MAX_ATTACHMENTS_PER_DRAFT}),
            );
        case 'documents': {
            const {assets} = await getDocumentAsync({multiple: true, copyToCacheDirectory: true});
            return Promise.all((assets ?? []).map(({uri, name, mimeType}) => moveAsset({uri, name, mime: mimeType})));
        }
    }
}

/**
 * The image picker neither asks for the camera on Android nor reports a denial on iOS, where it shows a black screen.
 * react-native-webrtc has the request for both. Evaluating it starts the WebRTC engine, so it is imported on first use.
 */
async function requestCameraPermission(): Promise<boolean> {
    const {permissions} = await import('react-native-webrtc');
    return Boolean(await permissions.request({name: 'camera'}));
}

export async function pickFiles(source: PickSource): Promise<PickResult> {
    if (source.startsWith('camera') && !(await requestCameraPermission())) {
        return {outcome: 'permission_denied'};
    }

    // One at a time, because each decoded photo takes tens of megabytes of memory.
    const files: LocalFile[] = [];
    for (const asset of await launchPicker(source)) {
        files.push(await prepareFile(asset));
    }
    return files.length > 0 ? {outcome: 'picked', files} : {outcome: 'cancelled'};
}
