import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { screenStyles } from '@/components/screen';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Banner } from '@/services/ads';
import { logFailure } from '@/services/log-failure';

type Props = {
  banner: Banner;
  /** A hidden banner stays mounted, so that its image is requested only once. */
  isHidden: boolean;
};

export function BannerAd({ banner, isHidden }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device } = useServices();
  const [hasImageFailed, setHasImageFailed] = useState(false);
  if (hasImageFailed) return null;

  return (
    <View style={[styles.slot, isHidden && styles.hidden]}>
      <Touchable
        role="link"
        label={`${t('consent.adBadge')}: ${banner.title}, ${banner.text}`}
        style={[screenStyles.column, styles.banner]}
        onPress={() => device.openUrl(banner.linkUrl).catch(logFailure)}
      >
        <AppText variant="caption" color="textSubtle" style={styles.badge}>
          {t('consent.adBadge')}
        </AppText>
        {banner.imageUrl && (
          <Image
            testID="banner-image"
            source={{ uri: banner.imageUrl }}
            style={styles.image}
            onError={() => setHasImageFailed(true)}
          />
        )}
        <View style={styles.texts}>
          <AppText variant="compactStrong" numberOfLines={1}>
            {banner.title}
          </AppText>
          <AppText variant="compact" color="textSubtle" numberOfLines={1}>
            {banner.text}
          </AppText>
        </View>
        <Icon name="open-outline" size={16} color="textSubtle" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  hidden: { display: 'none' },
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, height: 50 },
  badge: {
    flexShrink: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 6,
    borderColor: colors.outline,
  },
  image: { width: 36, height: 36, borderRadius: SPACING.xs },
  texts: { flex: 1 },
}));
