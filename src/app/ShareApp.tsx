import { ShareCard, type ShareCardProps } from '../features/share/ShareCard';
import { AppearanceProvider } from '../theme/AppearanceProvider';

interface ShareAppProps extends ShareCardProps {
  /** False in the iOS extension, where the font scale is 0 and scaled text would be invisible. */
  allowFontScaling: boolean;
}

/** The iOS extension has about 120 MB of memory, so this tree imports no navigation, animation or video. */
export function ShareApp({ services, session, allowFontScaling }: ShareAppProps) {
  return (
    <AppearanceProvider allowFontScaling={allowFontScaling}>
      <ShareCard services={services} session={session} />
    </AppearanceProvider>
  );
}
