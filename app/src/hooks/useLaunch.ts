import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { revealApp } from '@/platform/shell';
import { launch } from '@/stores/launch';
import { FONT_FILES } from '@/theme';

/** True once the first screen can be drawn right. Fonts that fail leave the system's. */
export function useLaunch(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [launched, setLaunched] = useState(false);
  const ready = launched && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void launch().then(() => setLaunched(true));
  }, []);

  useEffect(() => {
    if (ready) revealApp();
  }, [ready]);

  return ready;
}
