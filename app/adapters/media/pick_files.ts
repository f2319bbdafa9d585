import {getDocumentAsync} from 'expo-document-picker';
import {launchCamera, launchImageLibrary, type ImagePickerResponse} from 'react-native-image-picker';
import {permissions} from 'react-native-webrtc';

import {MAX_ATTACHMENTS_PER_DRAFT} from '@domain/limits';
import type {LocalFile, PickResult, PickSource} from '@services/media';

import {prepareFile, type PickedAsset} from './prepare_file';

function getPickedAssets({assets = [], errorCode}: ImagePickerResponse): PickedAsset[] {
    if (errorCode) {
        throw new Error(`image picker failed with errorCode (${errorCode})`);
    }
    return assets.flatMap(({uri, fileName, type}) => (uri ? [{uri, name: fileName, mime: type}] : []));
}

async function launchPicker(source: PickSource): Promise<PickedAsset[]> {
    switch (source) {
        case 'camera_photo':
        case 'camera_video': {
            const response = await launchCamera({mediaType: source === 'camera_photo' ? 'photo' : 'video'});
            // A capture has only a temporary name.
            return getPickedAssets(response).map((asset) => ({...asset, name: undefined}));
        }
        case 'library':
            return getPickedAssets(
                await launchImageLibrary({mediaType: 'mixed', selectionLimit: MAX_ATTACHMENTS_PER_DRAFT}),
            );
        case 'documents': {
            const {assets} = await getDocumentAsync({multiple: true, copyToCacheDirectory: true});
            return (assets ?? []).map(({uri, name, mimeType}) => ({uri, name, mime: mimeType}));
        }
    }
}

export async function pickFiles(source: PickSource): Promise<PickResult> {
    // The image picker neither asks for the camera on Android nor reports a denial on iOS, where it shows a black
    // screen. react-native-webrtc, which the phone line needs anyway, has the request for both platforms.
    if (source.startsWith('camera') && !(await permissions.request({name: 'camera'}))) {
        return {outcome: 'permission_denied'};
    }

    // One at a time, because each decoded photo takes tens of megabytes of memory.
    const files: LocalFile[] = [];
    for (const asset of await launchPicker(source)) {
        files.push(await prepareFile(asset));
    }
    return files.length > 0 ? {outcome: 'picked', files} : {outcome: 'cancelled'};
}
