import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { version } from '@/package.json';
import { AppText } from '@/shared/components/AppText';
import { ListGroup } from '@/shared/components/list/ListGroup';
import { ScrollingPage } from '@/shared/components/ScrollingPage';
import { RADIUS, SPACING } from '@/shared/constants/tokens';

import { aboutStrings, settingsStrings } from '../strings';

const APP_ICON_SIZE = 96;

export function AboutScreen(): ReactElement {
  return (
    <ScrollingPage
      title={settingsStrings.about}
      secondColumn={
        <ListGroup title={aboutStrings.licenses}>
          {aboutStrings.licenseEntries.map(({ name, license }) => (
            <View key={name} accessible style={styles.entry}>
              <AppText variant="row">{name}</AppText>
              <AppText variant="footnote" color="secondaryText">
                {license}
              </AppText>
            </View>
          ))}
        </ListGroup>
      }
    >
      <View accessible style={styles.identity}>
        <Image source={require('@/assets/icons/icon-light.png')} style={styles.icon} />
        <AppText variant="heading">{aboutStrings.appName}</AppText>
        <AppText variant="detail" color="secondaryText">
          {aboutStrings.formatVersion(version)}
        </AppText>
      </View>
      <ListGroup title={aboutStrings.privacy}>
        <View style={[styles.entry, styles.paragraphs]}>
          {aboutStrings.privacyParagraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </View>
      </ListGroup>
    </ScrollingPage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  icon: {
    borderRadius: RADIUS.panel,
    height: APP_ICON_SIZE,
    marginBottom: SPACING.md,
    width: APP_ICON_SIZE,
  },
  entry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  paragraphs: { gap: SPACING.md },
});
