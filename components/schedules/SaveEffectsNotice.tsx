import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Icon, SectionHeading, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';

interface SaveEffectsNoticeProps {
  profileName: string;
  /** False while nothing is chosen under "Applies to". */
  isUsed: boolean;
  descriptions: string[];
}

export function SaveEffectsNotice({
  profileName,
  isUsed,
  descriptions,
}: SaveEffectsNoticeProps): ReactElement {
  return (
    <>
      {!isUsed && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={`Not used by ${profileName}`}
          message="Choose what it applies to, or it won't run under this profile."
        />
      )}
      {descriptions.length > 0 && (
        <>
          <SectionHeading title="When you save" />
          <Card aria-live="polite" style={styles.card}>
            {descriptions.map((description) => (
              <View key={description} style={styles.row}>
                <Icon icon={ArrowRight} color="primary" size="sm" />
                <Text variant="caption" style={styles.text}>
                  {description}
                </Text>
              </View>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
