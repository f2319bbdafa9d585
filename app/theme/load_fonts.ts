import {IBMPlexSansArabic_400Regular} from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import {IBMPlexSansArabic_500Medium} from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import {IBMPlexSansArabic_600SemiBold} from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {loadAsync} from 'expo-font';

export async function loadFonts(): Promise<void> {
    await Promise.all([
        loadAsync({IBMPlexSansArabic_400Regular, IBMPlexSansArabic_500Medium, IBMPlexSansArabic_600SemiBold}),
        MaterialCommunityIcons.loadFont(),
    ]);
}
