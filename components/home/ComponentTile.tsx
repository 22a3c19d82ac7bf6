import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useFontScale } from '@/hooks/useFontScale';

import type { ComponentStatus } from './componentStatus';

/** With less room than these widths, the text moves below the icon, and the grid to one column. */
const MIN_TEXT_WIDTH = 88;
const MIN_TILE_WIDTH = 112;

interface ComponentTileProps {
  name: string;
  icon: LucideIcon;
  status: ComponentStatus;
  onPress: () => void;
}

export function ComponentTile({ name, icon, status, onPress }: ComponentTileProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <Card isPadded={false} style={[styles.card, { minWidth: MIN_TILE_WIDTH * fontScale }]}>
      <Touchable aria-label={`${name}: ${status.text}`} onPress={onPress} style={styles.content}>
        <IconTile icon={icon} tone={status.tone} />
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="meta" weight="regular" color={status.tone}>
            {status.text}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
